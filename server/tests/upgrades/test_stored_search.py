EXPECTED_TYPES_BY_SEARCH = {
    "₦2,500.00": ["send"],
    "20000": ["loan_disburse", "withdraw"],
    "loan": ["loan_repay", "loan_disburse"],
    "PayPal": ["remittance", "remittance", "send", "remittance"],
    "6789 GTBank": ["withdraw", "withdraw"],
    "meter": ["bill"],
}


def test_search_finds_stored_transactions_by_amount_kind_and_words(customer):
    results = {
        search: [row["type"] for row in customer.list_transactions(search=search)]
        for search in EXPECTED_TYPES_BY_SEARCH
    }

    assert results == EXPECTED_TYPES_BY_SEARCH
