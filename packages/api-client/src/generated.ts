import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Portfolio",
  "Prices",
  "Transactions",
  "Notifications",
  "Quotes",
  "Profile",
  "Loans",
  "Sessions",
  "Remittances",
  "Instructions",
  "Investments",
  "AddressBook",
  "Addresses",
  "AppVersion",
  "Banks",
  "BankAccounts",
  "Billers",
  "Operator",
  "Authentication",
  "Funding",
  "Identity",
  "Passkeys",
  "PaymentRequests",
  "Support",
  "Pauses",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getPortfolio: build.query<GetPortfolioApiResponse, GetPortfolioApiArg>({
        query: () => ({ url: `/v1/portfolio` }),
        providesTags: ["Portfolio"],
      }),
      getPerformance: build.query<
        GetPerformanceApiResponse,
        GetPerformanceApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/performance`,
          params: {
            period: queryArg.period,
          },
        }),
        providesTags: ["Portfolio"],
      }),
      getPosition: build.query<GetPositionApiResponse, GetPositionApiArg>({
        query: (queryArg) => ({
          url: `/v1/positions/${encodeURIComponent(String(queryArg.assetCode))}`,
        }),
        providesTags: ["Portfolio"],
      }),
      listRates: build.query<ListRatesApiResponse, ListRatesApiArg>({
        query: () => ({ url: `/v1/rates` }),
        providesTags: ["Prices"],
      }),
      listTransactions: build.query<
        ListTransactionsApiResponse,
        ListTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/transactions`,
          params: {
            type: queryArg["type"],
            assetCode: queryArg.assetCode,
            status: queryArg.status,
            search: queryArg.search,
            excludeDust: queryArg.excludeDust,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Transactions"],
      }),
      getTransaction: build.query<
        GetTransactionApiResponse,
        GetTransactionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/transactions/${encodeURIComponent(String(queryArg.transactionId))}`,
        }),
        providesTags: ["Transactions"],
      }),
      getTakings: build.query<GetTakingsApiResponse, GetTakingsApiArg>({
        query: () => ({ url: `/v1/takings` }),
        providesTags: ["Transactions"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Transactions", "Notifications"],
      }),
      createQuote: build.mutation<CreateQuoteApiResponse, CreateQuoteApiArg>({
        query: (queryArg) => ({
          url: `/v1/quotes`,
          method: "POST",
          body: queryArg.quoteRequest,
        }),
        invalidatesTags: ["Quotes"],
      }),
      getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
        query: (queryArg) => ({
          url: `/v1/quotes/${encodeURIComponent(String(queryArg.quoteId))}`,
        }),
        providesTags: ["Quotes"],
      }),
      createQuotePasskeyOptions: build.mutation<
        CreateQuotePasskeyOptionsApiResponse,
        CreateQuotePasskeyOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/quotes/${encodeURIComponent(String(queryArg.quoteId))}/passkey-options`,
          method: "POST",
        }),
        invalidatesTags: ["Quotes"],
      }),
      confirmQuote: build.mutation<ConfirmQuoteApiResponse, ConfirmQuoteApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/quotes/${encodeURIComponent(String(queryArg.quoteId))}/confirm`,
            method: "POST",
            body: queryArg.quoteConfirmation,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Quotes"],
        },
      ),
      freezeAccount: build.mutation<
        FreezeAccountApiResponse,
        FreezeAccountApiArg
      >({
        query: () => ({ url: `/v1/me/freeze`, method: "POST" }),
        invalidatesTags: ["Profile", "Loans", "Sessions"],
      }),
      checkAccountDeletion: build.query<
        CheckAccountDeletionApiResponse,
        CheckAccountDeletionApiArg
      >({
        query: () => ({ url: `/v1/me/deletion-check` }),
        providesTags: [
          "Profile",
          "Transactions",
          "Loans",
          "Remittances",
          "Instructions",
        ],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/v1/me` }),
        providesTags: ["Profile"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/me`,
          method: "DELETE",
          body: queryArg.accountDeletionRequest,
        }),
        invalidatesTags: ["Transactions"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/me`,
          method: "PATCH",
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ["Profile", "Portfolio", "Prices", "Investments"],
      }),
      listAddressBookEntries: build.query<
        ListAddressBookEntriesApiResponse,
        ListAddressBookEntriesApiArg
      >({
        query: () => ({ url: `/v1/address-book` }),
        providesTags: ["AddressBook"],
      }),
      createAddressBookEntry: build.mutation<
        CreateAddressBookEntryApiResponse,
        CreateAddressBookEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/address-book`,
          method: "POST",
          body: queryArg.addressBookEntryRequest,
        }),
        invalidatesTags: ["AddressBook"],
      }),
      renameAddressBookEntry: build.mutation<
        RenameAddressBookEntryApiResponse,
        RenameAddressBookEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/address-book/${encodeURIComponent(String(queryArg.entryId))}`,
          method: "PATCH",
          body: queryArg.addressBookEntryUpdate,
        }),
        invalidatesTags: ["AddressBook"],
      }),
      deleteAddressBookEntry: build.mutation<
        DeleteAddressBookEntryApiResponse,
        DeleteAddressBookEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/address-book/${encodeURIComponent(String(queryArg.entryId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["AddressBook"],
      }),
      detectAddresses: build.query<
        DetectAddressesApiResponse,
        DetectAddressesApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/addresses/detect`,
          method: "POST",
          body: queryArg.addressDetectionRequest,
        }),
        providesTags: ["Addresses"],
      }),
      getAppVersion: build.query<GetAppVersionApiResponse, GetAppVersionApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/app-version`,
            params: {
              installedVersion: queryArg.installedVersion,
            },
          }),
          providesTags: ["AppVersion"],
        },
      ),
      listBanks: build.query<ListBanksApiResponse, ListBanksApiArg>({
        query: () => ({ url: `/v1/banks` }),
        providesTags: ["Banks"],
      }),
      resolveBankAccount: build.query<
        ResolveBankAccountApiResponse,
        ResolveBankAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/bank-account-lookup`,
          params: {
            bankCode: queryArg.bankCode,
            accountNumber: queryArg.accountNumber,
          },
        }),
        providesTags: ["Banks"],
      }),
      listBankAccounts: build.query<
        ListBankAccountsApiResponse,
        ListBankAccountsApiArg
      >({
        query: () => ({ url: `/v1/bank-accounts` }),
        providesTags: ["BankAccounts"],
      }),
      saveBankAccount: build.mutation<
        SaveBankAccountApiResponse,
        SaveBankAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/bank-accounts`,
          method: "POST",
          body: queryArg.bankAccountRequest,
        }),
        invalidatesTags: ["BankAccounts"],
      }),
      setDefaultBankAccount: build.mutation<
        SetDefaultBankAccountApiResponse,
        SetDefaultBankAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/bank-accounts/${encodeURIComponent(String(queryArg.bankAccountId))}/default`,
          method: "PUT",
        }),
        invalidatesTags: ["BankAccounts"],
      }),
      deleteBankAccount: build.mutation<
        DeleteBankAccountApiResponse,
        DeleteBankAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/bank-accounts/${encodeURIComponent(String(queryArg.bankAccountId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["BankAccounts"],
      }),
      listBillProviders: build.query<
        ListBillProvidersApiResponse,
        ListBillProvidersApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/bill-providers`,
          params: {
            category: queryArg.category,
          },
        }),
        providesTags: ["Billers"],
      }),
      listBillPlans: build.query<ListBillPlansApiResponse, ListBillPlansApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/bill-plans`,
            params: {
              category: queryArg.category,
              providerCode: queryArg.providerCode,
            },
          }),
          providesTags: ["Billers"],
        },
      ),
      getBillCustomer: build.query<
        GetBillCustomerApiResponse,
        GetBillCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/bill-customer`,
          params: {
            category: queryArg.category,
            providerCode: queryArg.providerCode,
            customerRef: queryArg.customerRef,
            meterType: queryArg.meterType,
          },
        }),
        providesTags: ["Billers"],
      }),
      createBillPayment: build.mutation<
        CreateBillPaymentApiResponse,
        CreateBillPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/bill-payments`,
          method: "POST",
          body: queryArg.billPaymentRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Transactions"],
      }),
      listRecentBills: build.query<
        ListRecentBillsApiResponse,
        ListRecentBillsApiArg
      >({
        query: () => ({ url: `/v1/recent-bills` }),
        providesTags: ["Transactions"],
      }),
      saveCashOutRule: build.mutation<
        SaveCashOutRuleApiResponse,
        SaveCashOutRuleApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/cash-out-rules`,
          method: "POST",
          body: queryArg.cashOutRuleRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Instructions"],
      }),
      stopCashOutRule: build.mutation<
        StopCashOutRuleApiResponse,
        StopCashOutRuleApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/cash-out-rules/${encodeURIComponent(String(queryArg.ruleId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Instructions"],
      }),
      getOperator: build.query<GetOperatorApiResponse, GetOperatorApiArg>({
        query: () => ({ url: `/v1/operator` }),
        providesTags: ["Operator"],
      }),
      acceptTerms: build.mutation<AcceptTermsApiResponse, AcceptTermsApiArg>({
        query: (queryArg) => ({
          url: `/v1/consents`,
          method: "POST",
          body: queryArg.consentRequest,
        }),
        invalidatesTags: ["Operator", "Profile", "AppVersion"],
      }),
      sendEmailVerificationCode: build.mutation<
        SendEmailVerificationCodeApiResponse,
        SendEmailVerificationCodeApiArg
      >({
        query: () => ({ url: `/v1/email/code`, method: "POST" }),
        invalidatesTags: ["Authentication"],
      }),
      startEmailChange: build.mutation<
        StartEmailChangeApiResponse,
        StartEmailChangeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/email/change`,
          method: "POST",
          body: queryArg.emailChangeRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
        query: (queryArg) => ({
          url: `/v1/email/verification`,
          method: "POST",
          body: queryArg.codeAttempt,
        }),
        invalidatesTags: ["Authentication", "Profile"],
      }),
      startPhoneChange: build.mutation<
        StartPhoneChangeApiResponse,
        StartPhoneChangeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/phone/change`,
          method: "POST",
          body: queryArg.phoneChangeRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      sendNewPhoneCode: build.mutation<
        SendNewPhoneCodeApiResponse,
        SendNewPhoneCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/phone/code`,
          method: "POST",
          body: queryArg.codeAttempt,
        }),
        invalidatesTags: ["Authentication"],
      }),
      verifyNewPhone: build.mutation<
        VerifyNewPhoneApiResponse,
        VerifyNewPhoneApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/phone/verification`,
          method: "POST",
          body: queryArg.codeAttempt,
        }),
        invalidatesTags: ["Authentication", "Profile"],
      }),
      listNetworks: build.query<ListNetworksApiResponse, ListNetworksApiArg>({
        query: () => ({ url: `/v1/networks` }),
        providesTags: ["Addresses"],
      }),
      getDepositAddress: build.query<
        GetDepositAddressApiResponse,
        GetDepositAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/deposit-addresses/${encodeURIComponent(String(queryArg.assetCode))}`,
          params: {
            network: queryArg.network,
          },
        }),
        providesTags: ["Addresses"],
      }),
      getVirtualAccount: build.query<
        GetVirtualAccountApiResponse,
        GetVirtualAccountApiArg
      >({
        query: () => ({ url: `/v1/virtual-account` }),
        providesTags: ["Funding", "Profile"],
      }),
      openVirtualAccount: build.mutation<
        OpenVirtualAccountApiResponse,
        OpenVirtualAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/virtual-account`,
          method: "POST",
          body: queryArg.virtualAccountRequest,
        }),
        invalidatesTags: ["Funding"],
      }),
      getUssdTerms: build.query<GetUssdTermsApiResponse, GetUssdTermsApiArg>({
        query: () => ({ url: `/v1/ussd-terms` }),
        providesTags: ["Funding"],
      }),
      createUssdRequest: build.mutation<
        CreateUssdRequestApiResponse,
        CreateUssdRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/ussd-requests`,
          method: "POST",
          body: queryArg.ussdRequest,
        }),
        invalidatesTags: ["Transactions"],
      }),
      getIdentity: build.query<GetIdentityApiResponse, GetIdentityApiArg>({
        query: () => ({ url: `/v1/identity` }),
        providesTags: ["Identity", "Transactions"],
      }),
      verifyIdentity: build.mutation<
        VerifyIdentityApiResponse,
        VerifyIdentityApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/identity/verification`,
          method: "POST",
          body: queryArg.identityVerificationRequest,
        }),
        invalidatesTags: ["Identity", "Loans", "Profile", "Transactions"],
      }),
      submitIdentityDocument: build.mutation<
        SubmitIdentityDocumentApiResponse,
        SubmitIdentityDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/identity/documents`,
          method: "POST",
          body: queryArg.identityDocumentRequest,
        }),
        invalidatesTags: ["Identity"],
      }),
      getInstructionOverview: build.query<
        GetInstructionOverviewApiResponse,
        GetInstructionOverviewApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/instructions`,
          params: {
            limit: queryArg.limit,
          },
        }),
        providesTags: [
          "Instructions",
          "Transactions",
          "Profile",
          "BankAccounts",
        ],
      }),
      listEndedInstructions: build.query<
        ListEndedInstructionsApiResponse,
        ListEndedInstructionsApiArg
      >({
        query: () => ({ url: `/v1/ended-instructions` }),
        providesTags: ["Instructions"],
      }),
      approveInstructions: build.mutation<
        ApproveInstructionsApiResponse,
        ApproveInstructionsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/instructions/approval`,
          method: "POST",
          body: queryArg.instructionApprovalRequest,
        }),
        invalidatesTags: ["Instructions"],
      }),
      getInstruction: build.query<
        GetInstructionApiResponse,
        GetInstructionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/instructions/${encodeURIComponent(String(queryArg.instructionId))}`,
        }),
        providesTags: ["Instructions", "Profile", "BankAccounts"],
      }),
      listInstructionEvents: build.query<
        ListInstructionEventsApiResponse,
        ListInstructionEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/instructions/${encodeURIComponent(String(queryArg.instructionId))}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Instructions", "Transactions"],
      }),
      listInvestmentPlans: build.query<
        ListInvestmentPlansApiResponse,
        ListInvestmentPlansApiArg
      >({
        query: () => ({ url: `/v1/investment-plans` }),
        providesTags: ["Investments"],
      }),
      getInvestmentSummary: build.query<
        GetInvestmentSummaryApiResponse,
        GetInvestmentSummaryApiArg
      >({
        query: () => ({ url: `/v1/investment-summary` }),
        providesTags: ["Investments"],
      }),
      listInvestments: build.query<
        ListInvestmentsApiResponse,
        ListInvestmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/investments`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Investments"],
      }),
      createInvestment: build.mutation<
        CreateInvestmentApiResponse,
        CreateInvestmentApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/investments`,
          method: "POST",
          body: queryArg.investmentRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Investments"],
      }),
      getInvestment: build.query<GetInvestmentApiResponse, GetInvestmentApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/investments/${encodeURIComponent(String(queryArg.investmentId))}`,
          }),
          providesTags: ["Investments"],
        },
      ),
      withdrawInvestment: build.mutation<
        WithdrawInvestmentApiResponse,
        WithdrawInvestmentApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/investments/${encodeURIComponent(String(queryArg.investmentId))}/withdraw`,
          method: "POST",
          body: queryArg.investmentWithdrawalRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Investments"],
      }),
      getLoanEligibility: build.query<
        GetLoanEligibilityApiResponse,
        GetLoanEligibilityApiArg
      >({
        query: () => ({ url: `/v1/loan-eligibility` }),
        providesTags: ["Loans"],
      }),
      listLoans: build.query<ListLoansApiResponse, ListLoansApiArg>({
        query: (queryArg) => ({
          url: `/v1/loans`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Loans"],
      }),
      createLoan: build.mutation<CreateLoanApiResponse, CreateLoanApiArg>({
        query: (queryArg) => ({
          url: `/v1/loans`,
          method: "POST",
          body: queryArg.loanRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Loans"],
      }),
      getLoan: build.query<GetLoanApiResponse, GetLoanApiArg>({
        query: (queryArg) => ({
          url: `/v1/loans/${encodeURIComponent(String(queryArg.loanId))}`,
        }),
        providesTags: ["Loans"],
      }),
      cancelLoan: build.mutation<CancelLoanApiResponse, CancelLoanApiArg>({
        query: (queryArg) => ({
          url: `/v1/loans/${encodeURIComponent(String(queryArg.loanId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Loans"],
      }),
      listLoanRepayments: build.query<
        ListLoanRepaymentsApiResponse,
        ListLoanRepaymentsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/loan-repayments`,
          params: {
            loanId: queryArg.loanId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Loans"],
      }),
      repayLoan: build.mutation<RepayLoanApiResponse, RepayLoanApiArg>({
        query: (queryArg) => ({
          url: `/v1/loan-repayments`,
          method: "POST",
          body: queryArg.loanRepaymentRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Loans"],
      }),
      setNickname: build.mutation<SetNicknameApiResponse, SetNicknameApiArg>({
        query: (queryArg) => ({
          url: `/v1/nicknames`,
          method: "PUT",
          body: queryArg.nicknameRequest,
        }),
        invalidatesTags: ["Transactions", "BankAccounts", "Instructions"],
      }),
      getUnreadCount: build.query<
        GetUnreadCountApiResponse,
        GetUnreadCountApiArg
      >({
        query: () => ({ url: `/v1/notifications/unread-count` }),
        providesTags: ["Notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/v1/notifications/read`, method: "POST" }),
        invalidatesTags: ["Notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["Notifications"],
      }),
      listNotificationPreferences: build.query<
        ListNotificationPreferencesApiResponse,
        ListNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/v1/notification-preferences` }),
        providesTags: ["Notifications"],
      }),
      updateNotificationPreference: build.mutation<
        UpdateNotificationPreferenceApiResponse,
        UpdateNotificationPreferenceApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/notification-preferences/${encodeURIComponent(String(queryArg.category))}`,
          method: "PUT",
          body: queryArg.notificationPreferenceRequest,
        }),
        invalidatesTags: ["Notifications"],
      }),
      registerPushDevice: build.mutation<
        RegisterPushDeviceApiResponse,
        RegisterPushDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/push-device`,
          method: "PUT",
          body: queryArg.pushDeviceRequest,
        }),
        invalidatesTags: [],
      }),
      getOfflineRecords: build.query<
        GetOfflineRecordsApiResponse,
        GetOfflineRecordsApiArg
      >({
        query: () => ({ url: `/v1/offline-records` }),
        providesTags: ["Funding"],
      }),
      resendCode: build.mutation<ResendCodeApiResponse, ResendCodeApiArg>({
        query: (queryArg) => ({
          url: `/v1/codes/resend`,
          method: "POST",
          body: queryArg.codeResendRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      previewOrder: build.query<PreviewOrderApiResponse, PreviewOrderApiArg>({
        query: (queryArg) => ({
          url: `/v1/order-preview`,
          params: {
            assetCode: queryArg.assetCode,
            currency: queryArg.currency,
            condition: queryArg.condition,
            triggerPrice: queryArg.triggerPrice,
            type: queryArg["type"],
            fromAmount: queryArg.fromAmount,
          },
        }),
        providesTags: ["Prices"],
      }),
      placeOrder: build.mutation<PlaceOrderApiResponse, PlaceOrderApiArg>({
        query: (queryArg) => ({
          url: `/v1/orders`,
          method: "POST",
          body: queryArg.orderRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Instructions"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/v1/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ["Instructions"],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/v1/orders/${encodeURIComponent(String(queryArg.orderId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Instructions", "Portfolio"],
      }),
      editOrder: build.mutation<EditOrderApiResponse, EditOrderApiArg>({
        query: (queryArg) => ({
          url: `/v1/orders/${encodeURIComponent(String(queryArg.orderId))}/edit`,
          method: "POST",
          body: queryArg.orderRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Instructions"],
      }),
      listPasskeys: build.query<ListPasskeysApiResponse, ListPasskeysApiArg>({
        query: () => ({ url: `/v1/passkeys` }),
        providesTags: ["Passkeys", "Sessions"],
      }),
      registerPasskey: build.mutation<
        RegisterPasskeyApiResponse,
        RegisterPasskeyApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/passkeys`,
          method: "POST",
          body: queryArg.passkeyRegistration,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      createPasskeyOptions: build.mutation<
        CreatePasskeyOptionsApiResponse,
        CreatePasskeyOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/passkeys/options`,
          method: "POST",
          body: queryArg.passkeyOptionsRequest,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      removeLostPasskeys: build.mutation<
        RemoveLostPasskeysApiResponse,
        RemoveLostPasskeysApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/passkeys/lost`,
          method: "POST",
          body: queryArg.lostPasskeysRequest,
        }),
        invalidatesTags: ["Passkeys", "Sessions"],
      }),
      removePasskey: build.mutation<
        RemovePasskeyApiResponse,
        RemovePasskeyApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/passkeys/${encodeURIComponent(String(queryArg.passkeyId))}`,
          method: "DELETE",
          body: queryArg.pinRequest,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      listPayees: build.query<ListPayeesApiResponse, ListPayeesApiArg>({
        query: () => ({ url: `/v1/payees` }),
        providesTags: ["Transactions", "BankAccounts", "AddressBook"],
      }),
      createPaymentRequest: build.mutation<
        CreatePaymentRequestApiResponse,
        CreatePaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payment-requests`,
          method: "POST",
          body: queryArg.paymentRequestTerms,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["PaymentRequests"],
      }),
      listPaymentRequests: build.query<
        ListPaymentRequestsApiResponse,
        ListPaymentRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payment-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["PaymentRequests", "Transactions"],
      }),
      listPayableRequests: build.query<
        ListPayableRequestsApiResponse,
        ListPayableRequestsApiArg
      >({
        query: () => ({ url: `/v1/payable-requests` }),
        providesTags: ["PaymentRequests", "Transactions"],
      }),
      getPaymentRequest: build.query<
        GetPaymentRequestApiResponse,
        GetPaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payment-requests/${encodeURIComponent(String(queryArg.requestId))}`,
        }),
        providesTags: ["PaymentRequests", "Transactions"],
      }),
      cancelPaymentRequest: build.mutation<
        CancelPaymentRequestApiResponse,
        CancelPaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payment-requests/${encodeURIComponent(String(queryArg.requestId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["PaymentRequests"],
      }),
      payPaymentRequest: build.mutation<
        PayPaymentRequestApiResponse,
        PayPaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payment-requests/${encodeURIComponent(String(queryArg.requestId))}/pay`,
          method: "POST",
          body: queryArg.paymentRequestConfirmation,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["PaymentRequests", "Transactions"],
      }),
      declinePaymentRequest: build.mutation<
        DeclinePaymentRequestApiResponse,
        DeclinePaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payment-requests/${encodeURIComponent(String(queryArg.requestId))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["PaymentRequests"],
      }),
      blockRequester: build.mutation<
        BlockRequesterApiResponse,
        BlockRequesterApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/payment-requests/${encodeURIComponent(String(queryArg.requestId))}/block`,
          method: "POST",
        }),
        invalidatesTags: ["PaymentRequests"],
      }),
      listBlockedRequesters: build.query<
        ListBlockedRequestersApiResponse,
        ListBlockedRequestersApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/blocked-requesters`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["PaymentRequests"],
      }),
      unblockRequester: build.mutation<
        UnblockRequesterApiResponse,
        UnblockRequesterApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/blocked-requesters/${encodeURIComponent(String(queryArg.blockId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["PaymentRequests"],
      }),
      getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
        query: (queryArg) => ({
          url: `/v1/payments/${encodeURIComponent(String(queryArg.idempotencyKey))}`,
        }),
        providesTags: [],
      }),
      createPinResetPasskeyOptions: build.mutation<
        CreatePinResetPasskeyOptionsApiResponse,
        CreatePinResetPasskeyOptionsApiArg
      >({
        query: () => ({ url: `/v1/pin-reset/passkey-options`, method: "POST" }),
        invalidatesTags: ["Authentication"],
      }),
      startPinResetWithPasskey: build.mutation<
        StartPinResetWithPasskeyApiResponse,
        StartPinResetWithPasskeyApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/pin-reset/passkey`,
          method: "POST",
          body: queryArg.passkeyAssertion,
        }),
        invalidatesTags: ["Authentication"],
      }),
      sendPinResetEmailCode: build.mutation<
        SendPinResetEmailCodeApiResponse,
        SendPinResetEmailCodeApiArg
      >({
        query: () => ({ url: `/v1/pin-reset/email-code`, method: "POST" }),
        invalidatesTags: ["Authentication"],
      }),
      startPinResetWithEmailCode: build.mutation<
        StartPinResetWithEmailCodeApiResponse,
        StartPinResetWithEmailCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/pin-reset/email`,
          method: "POST",
          body: queryArg.codeAttempt,
        }),
        invalidatesTags: ["Authentication"],
      }),
      resetPin: build.mutation<ResetPinApiResponse, ResetPinApiArg>({
        query: (queryArg) => ({
          url: `/v1/pin-reset`,
          method: "POST",
          body: queryArg.pinResetRequest,
        }),
        invalidatesTags: ["Authentication", "Profile", "Sessions"],
      }),
      validateNewPin: build.mutation<
        ValidateNewPinApiResponse,
        ValidateNewPinApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/pin/validation`,
          method: "POST",
          body: queryArg.newPinRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      verifyPin: build.mutation<VerifyPinApiResponse, VerifyPinApiArg>({
        query: (queryArg) => ({
          url: `/v1/pin/verification`,
          method: "POST",
          body: queryArg.pinRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      changePin: build.mutation<ChangePinApiResponse, ChangePinApiArg>({
        query: (queryArg) => ({
          url: `/v1/pin`,
          method: "PUT",
          body: queryArg.pinChangeRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      createPin: build.mutation<CreatePinApiResponse, CreatePinApiArg>({
        query: (queryArg) => ({
          url: `/v1/pin`,
          method: "POST",
          body: queryArg.newPinRequest,
        }),
        invalidatesTags: ["Authentication", "Profile"],
      }),
      createPriceAlert: build.mutation<
        CreatePriceAlertApiResponse,
        CreatePriceAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/price-alerts`,
          method: "POST",
          body: queryArg.triggerRequest,
        }),
        invalidatesTags: ["Instructions"],
      }),
      getPriceAlert: build.query<GetPriceAlertApiResponse, GetPriceAlertApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/price-alerts/${encodeURIComponent(String(queryArg.alertId))}`,
          }),
          providesTags: ["Instructions"],
        },
      ),
      cancelPriceAlert: build.mutation<
        CancelPriceAlertApiResponse,
        CancelPriceAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/price-alerts/${encodeURIComponent(String(queryArg.alertId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Instructions"],
      }),
      getPriceHistory: build.query<
        GetPriceHistoryApiResponse,
        GetPriceHistoryApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/prices/${encodeURIComponent(String(queryArg.assetCode))}/history`,
          params: {
            period: queryArg.period,
          },
        }),
        providesTags: ["Prices"],
      }),
      shareReceipt: build.mutation<ShareReceiptApiResponse, ShareReceiptApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/transactions/${encodeURIComponent(String(queryArg.transactionId))}/shared-receipt`,
            method: "POST",
          }),
          invalidatesTags: [],
        },
      ),
      getSharedReceipt: build.query<
        GetSharedReceiptApiResponse,
        GetSharedReceiptApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/shared-receipts/${encodeURIComponent(String(queryArg.token))}`,
        }),
        providesTags: ["Transactions"],
      }),
      getRemittanceProfile: build.query<
        GetRemittanceProfileApiResponse,
        GetRemittanceProfileApiArg
      >({
        query: () => ({ url: `/v1/remittance-profile` }),
        providesTags: ["Remittances"],
      }),
      updateRemittanceProfile: build.mutation<
        UpdateRemittanceProfileApiResponse,
        UpdateRemittanceProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/remittance-profile`,
          method: "PATCH",
          body: queryArg.remittanceProfileUpdate,
        }),
        invalidatesTags: ["Remittances"],
      }),
      listRemittances: build.query<
        ListRemittancesApiResponse,
        ListRemittancesApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/remittances`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Remittances"],
      }),
      getRemittance: build.query<GetRemittanceApiResponse, GetRemittanceApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/remittances/${encodeURIComponent(String(queryArg.transferId))}`,
          }),
          providesTags: ["Remittances", "Transactions"],
        },
      ),
      createSchedule: build.mutation<
        CreateScheduleApiResponse,
        CreateScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/schedules`,
          method: "POST",
          body: queryArg.scheduleRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Instructions"],
      }),
      getSchedule: build.query<GetScheduleApiResponse, GetScheduleApiArg>({
        query: (queryArg) => ({
          url: `/v1/schedules/${encodeURIComponent(String(queryArg.scheduleId))}`,
        }),
        providesTags: ["Instructions"],
      }),
      stopSchedule: build.mutation<StopScheduleApiResponse, StopScheduleApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/schedules/${encodeURIComponent(String(queryArg.scheduleId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Instructions"],
        },
      ),
      editSchedule: build.mutation<EditScheduleApiResponse, EditScheduleApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/schedules/${encodeURIComponent(String(queryArg.scheduleId))}/edit`,
            method: "POST",
            body: queryArg.scheduleRequest,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Instructions"],
        },
      ),
      skipScheduleOccurrence: build.mutation<
        SkipScheduleOccurrenceApiResponse,
        SkipScheduleOccurrenceApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/schedules/${encodeURIComponent(String(queryArg.scheduleId))}/skip`,
          method: "POST",
          body: queryArg.skipRequest,
        }),
        invalidatesTags: ["Instructions"],
      }),
      pauseSchedule: build.mutation<
        PauseScheduleApiResponse,
        PauseScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/schedules/${encodeURIComponent(String(queryArg.scheduleId))}/pause`,
          method: "POST",
        }),
        invalidatesTags: ["Instructions"],
      }),
      resumeSchedule: build.mutation<
        ResumeScheduleApiResponse,
        ResumeScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/schedules/${encodeURIComponent(String(queryArg.scheduleId))}/resume`,
          method: "POST",
        }),
        invalidatesTags: ["Instructions"],
      }),
      getRepeatablePayment: build.query<
        GetRepeatablePaymentApiResponse,
        GetRepeatablePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/transactions/${encodeURIComponent(String(queryArg.transactionId))}/repeatable-payment`,
        }),
        providesTags: ["Instructions", "BankAccounts"],
      }),
      parseAddress: build.query<ParseAddressApiResponse, ParseAddressApiArg>({
        query: (queryArg) => ({
          url: `/v1/addresses/parse`,
          method: "POST",
          body: queryArg.addressParseRequest,
        }),
        providesTags: ["AddressBook", "Transactions"],
      }),
      getSendAvailability: build.query<
        GetSendAvailabilityApiResponse,
        GetSendAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/send-availability`,
          params: {
            assetCode: queryArg.assetCode,
            network: queryArg.network,
            amount: queryArg.amount,
            address: queryArg.address,
          },
        }),
        providesTags: ["Addresses", "Transactions"],
      }),
      createSend: build.mutation<CreateSendApiResponse, CreateSendApiArg>({
        query: (queryArg) => ({
          url: `/v1/sends`,
          method: "POST",
          body: queryArg.sendRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Transactions"],
      }),
      listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
        query: (queryArg) => ({
          url: `/v1/sessions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Sessions"],
      }),
      revokeCurrentSession: build.mutation<
        RevokeCurrentSessionApiResponse,
        RevokeCurrentSessionApiArg
      >({
        query: () => ({ url: `/v1/sessions/current`, method: "DELETE" }),
        invalidatesTags: ["Sessions"],
      }),
      revokeOtherSessions: build.mutation<
        RevokeOtherSessionsApiResponse,
        RevokeOtherSessionsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sessions/others`,
          method: "DELETE",
          params: {
            isLost: queryArg.isLost,
          },
        }),
        invalidatesTags: ["Sessions"],
      }),
      revokeSession: build.mutation<
        RevokeSessionApiResponse,
        RevokeSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: "DELETE",
          params: {
            isLost: queryArg.isLost,
          },
        }),
        invalidatesTags: ["Sessions"],
      }),
      createSignInPasskeyOptions: build.mutation<
        CreateSignInPasskeyOptionsApiResponse,
        CreateSignInPasskeyOptionsApiArg
      >({
        query: () => ({ url: `/v1/sign-in/passkey-options`, method: "POST" }),
        invalidatesTags: ["Authentication"],
      }),
      signInWithPasskey: build.mutation<
        SignInWithPasskeyApiResponse,
        SignInWithPasskeyApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sign-in/passkey`,
          method: "POST",
          body: queryArg.passkeySignInRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      sendSignInCode: build.mutation<
        SendSignInCodeApiResponse,
        SendSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sign-in/email-code`,
          method: "POST",
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      signInWithEmailCode: build.mutation<
        SignInWithEmailCodeApiResponse,
        SignInWithEmailCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sign-in/email`,
          method: "POST",
          body: queryArg.signInAttempt,
        }),
        invalidatesTags: ["Authentication"],
      }),
      signInWithSmsCode: build.mutation<
        SignInWithSmsCodeApiResponse,
        SignInWithSmsCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sign-in/sms`,
          method: "POST",
          body: queryArg.signInAttempt,
        }),
        invalidatesTags: ["Authentication"],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/v1/sign-up`,
          method: "POST",
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ["Authentication"],
      }),
      cancelSignUp: build.mutation<CancelSignUpApiResponse, CancelSignUpApiArg>(
        {
          query: () => ({ url: `/v1/sign-up`, method: "DELETE" }),
          invalidatesTags: ["Authentication"],
        },
      ),
      changeSignUpContacts: build.mutation<
        ChangeSignUpContactsApiResponse,
        ChangeSignUpContactsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/sign-up/contacts`,
          method: "PUT",
          body: queryArg.signUpContacts,
        }),
        invalidatesTags: ["Authentication", "Profile"],
      }),
      ensurePhoneCode: build.mutation<
        EnsurePhoneCodeApiResponse,
        EnsurePhoneCodeApiArg
      >({
        query: () => ({ url: `/v1/sign-up/phone-code`, method: "PUT" }),
        invalidatesTags: ["Authentication"],
      }),
      verifyPhone: build.mutation<VerifyPhoneApiResponse, VerifyPhoneApiArg>({
        query: (queryArg) => ({
          url: `/v1/sign-up/phone-verification`,
          method: "POST",
          body: queryArg.codeAttempt,
        }),
        invalidatesTags: ["Authentication", "Profile"],
      }),
      createStatement: build.mutation<
        CreateStatementApiResponse,
        CreateStatementApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/statements`,
          method: "POST",
          body: queryArg.statementRequest,
        }),
        invalidatesTags: [],
      }),
      createPdfStatement: build.mutation<
        CreatePdfStatementApiResponse,
        CreatePdfStatementApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/statements/pdf`,
          method: "POST",
          body: queryArg.statementRequest,
        }),
        invalidatesTags: [],
      }),
      createGainsReport: build.mutation<
        CreateGainsReportApiResponse,
        CreateGainsReportApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/gains-reports`,
          method: "POST",
          body: queryArg.gainsReportRequest,
        }),
        invalidatesTags: [],
      }),
      createPdfGainsReport: build.mutation<
        CreatePdfGainsReportApiResponse,
        CreatePdfGainsReportApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/gains-reports/pdf`,
          method: "POST",
          body: queryArg.gainsReportRequest,
        }),
        invalidatesTags: [],
      }),
      getSupportContact: build.query<
        GetSupportContactApiResponse,
        GetSupportContactApiArg
      >({
        query: () => ({ url: `/v1/support/contact` }),
        providesTags: ["Support"],
      }),
      listAnswers: build.query<ListAnswersApiResponse, ListAnswersApiArg>({
        query: () => ({ url: `/v1/support/answers` }),
        providesTags: ["Support", "Identity"],
      }),
      listTickets: build.query<ListTicketsApiResponse, ListTicketsApiArg>({
        query: (queryArg) => ({
          url: `/v1/support/tickets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Support"],
      }),
      createTicket: build.mutation<CreateTicketApiResponse, CreateTicketApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/support/tickets`,
            method: "POST",
            body: queryArg.ticketRequest,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Support"],
        },
      ),
      getTicket: build.query<GetTicketApiResponse, GetTicketApiArg>({
        query: (queryArg) => ({
          url: `/v1/support/tickets/${encodeURIComponent(String(queryArg.ticketId))}`,
        }),
        providesTags: ["Support"],
      }),
      addTicketMessage: build.mutation<
        AddTicketMessageApiResponse,
        AddTicketMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/support/tickets/${encodeURIComponent(String(queryArg.ticketId))}/messages`,
          method: "POST",
          body: queryArg.ticketMessageRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Support"],
      }),
      closeTicket: build.mutation<CloseTicketApiResponse, CloseTicketApiArg>({
        query: (queryArg) => ({
          url: `/v1/support/tickets/${encodeURIComponent(String(queryArg.ticketId))}/close`,
          method: "POST",
        }),
        invalidatesTags: ["Support"],
      }),
      getPauses: build.query<GetPausesApiResponse, GetPausesApiArg>({
        query: () => ({ url: `/v1/pauses` }),
        providesTags: ["Pauses"],
      }),
      lookUpRecipient: build.query<
        LookUpRecipientApiResponse,
        LookUpRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/recipients/lookup`,
          method: "POST",
          body: queryArg.recipientLookupRequest,
        }),
        providesTags: [],
      }),
      listRecentRecipients: build.query<
        ListRecentRecipientsApiResponse,
        ListRecentRecipientsApiArg
      >({
        query: () => ({ url: `/v1/recipients` }),
        providesTags: ["Transactions"],
      }),
      createTransfer: build.mutation<
        CreateTransferApiResponse,
        CreateTransferApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/transfers`,
          method: "POST",
          body: queryArg.transferRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Transactions"],
      }),
      getUploadLimits: build.query<
        GetUploadLimitsApiResponse,
        GetUploadLimitsApiArg
      >({
        query: () => ({ url: `/v1/upload-limits` }),
        providesTags: [],
      }),
      createUpload: build.mutation<CreateUploadApiResponse, CreateUploadApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/uploads`,
            method: "POST",
            body: queryArg.bodyCreateUpload,
          }),
          invalidatesTags: [],
        },
      ),
      downloadUpload: build.query<
        DownloadUploadApiResponse,
        DownloadUploadApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/uploads/${encodeURIComponent(String(queryArg.uploadId))}`,
        }),
        providesTags: [],
      }),
      createWithdrawal: build.mutation<
        CreateWithdrawalApiResponse,
        CreateWithdrawalApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/withdrawals`,
          method: "POST",
          body: queryArg.withdrawalRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Transactions"],
      }),
      getDailyLimit: build.query<GetDailyLimitApiResponse, GetDailyLimitApiArg>(
        {
          query: () => ({ url: `/v1/daily-limit` }),
          providesTags: ["Transactions", "Profile"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetPortfolioApiResponse =
  /** status 200 Successful Response */ PortfolioResponse;
export type GetPortfolioApiArg = void;
export type GetPerformanceApiResponse =
  /** status 200 Successful Response */ PerformanceResponse;
export type GetPerformanceApiArg = {
  period: ChartPeriod;
};
export type GetPositionApiResponse =
  /** status 200 Successful Response */ PositionResponse;
export type GetPositionApiArg = {
  assetCode: AssetCode;
};
export type ListRatesApiResponse =
  /** status 200 Successful Response */ PageRateResponse;
export type ListRatesApiArg = void;
export type ListTransactionsApiResponse =
  /** status 200 Successful Response */ PageTransactionSummary;
export type ListTransactionsApiArg = {
  type?: TransactionType[] | null;
  assetCode?: AssetCode | null;
  status?: TransactionStatus | null;
  search?: string | null;
  excludeDust?: boolean;
  fromDate?: string | null;
  toDate?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type GetTransactionApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type GetTransactionApiArg = {
  transactionId: string;
};
export type GetTakingsApiResponse =
  /** status 200 Successful Response */ TakingsResponse;
export type GetTakingsApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageInboxEntry;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateQuoteApiResponse =
  /** status 200 Successful Response */ QuoteResponse;
export type CreateQuoteApiArg = {
  quoteRequest: QuoteRequest;
};
export type GetQuoteApiResponse =
  /** status 200 Successful Response */ QuoteResponse;
export type GetQuoteApiArg = {
  quoteId: string;
};
export type CreateQuotePasskeyOptionsApiResponse =
  /** status 200 Successful Response */ PasskeyRequestOptions;
export type CreateQuotePasskeyOptionsApiArg = {
  quoteId: string;
};
export type ConfirmQuoteApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type ConfirmQuoteApiArg = {
  quoteId: string;
  "Idempotency-Key": string;
  quoteConfirmation: QuoteConfirmation;
};
export type FreezeAccountApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type FreezeAccountApiArg = void;
export type CheckAccountDeletionApiResponse =
  /** status 200 Successful Response */ DeletionCheckResponse;
export type CheckAccountDeletionApiArg = void;
export type GetProfileApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type GetProfileApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletionRequest: AccountDeletionRequest;
};
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ListAddressBookEntriesApiResponse =
  /** status 200 Successful Response */ PageAddressBookEntryResponse;
export type ListAddressBookEntriesApiArg = void;
export type CreateAddressBookEntryApiResponse =
  /** status 200 Successful Response */ AddressBookEntryResponse;
export type CreateAddressBookEntryApiArg = {
  addressBookEntryRequest: AddressBookEntryRequest;
};
export type RenameAddressBookEntryApiResponse =
  /** status 200 Successful Response */ AddressBookEntryResponse;
export type RenameAddressBookEntryApiArg = {
  entryId: string;
  addressBookEntryUpdate: AddressBookEntryUpdate;
};
export type DeleteAddressBookEntryApiResponse = unknown;
export type DeleteAddressBookEntryApiArg = {
  entryId: string;
};
export type DetectAddressesApiResponse =
  /** status 200 Successful Response */ PageDetectedAddress;
export type DetectAddressesApiArg = {
  addressDetectionRequest: AddressDetectionRequest;
};
export type GetAppVersionApiResponse =
  /** status 200 Successful Response */ AppVersionResponse;
export type GetAppVersionApiArg = {
  installedVersion: string;
};
export type ListBanksApiResponse =
  /** status 200 Successful Response */ PageBank;
export type ListBanksApiArg = void;
export type ResolveBankAccountApiResponse =
  /** status 200 Successful Response */ ResolvedAccount;
export type ResolveBankAccountApiArg = {
  bankCode: string;
  accountNumber: string;
};
export type ListBankAccountsApiResponse =
  /** status 200 Successful Response */ PageBankAccountResponse;
export type ListBankAccountsApiArg = void;
export type SaveBankAccountApiResponse =
  /** status 200 Successful Response */ BankAccountResponse;
export type SaveBankAccountApiArg = {
  bankAccountRequest: BankAccountRequest;
};
export type SetDefaultBankAccountApiResponse =
  /** status 200 Successful Response */ BankAccountResponse;
export type SetDefaultBankAccountApiArg = {
  bankAccountId: string;
};
export type DeleteBankAccountApiResponse = unknown;
export type DeleteBankAccountApiArg = {
  bankAccountId: string;
};
export type ListBillProvidersApiResponse =
  /** status 200 Successful Response */ BillProviderPage;
export type ListBillProvidersApiArg = {
  category: BillCategory;
};
export type ListBillPlansApiResponse =
  /** status 200 Successful Response */ PageBillPlanResponse;
export type ListBillPlansApiArg = {
  category: BillCategory;
  providerCode: string;
};
export type GetBillCustomerApiResponse =
  /** status 200 Successful Response */ BillCustomerResponse;
export type GetBillCustomerApiArg = {
  category: BillCategory;
  providerCode: string;
  customerRef: string;
  meterType?: MeterType;
};
export type CreateBillPaymentApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type CreateBillPaymentApiArg = {
  "Idempotency-Key": string;
  billPaymentRequest: BillPaymentRequest;
};
export type ListRecentBillsApiResponse =
  /** status 200 Successful Response */ PageRecentBillResponse;
export type ListRecentBillsApiArg = void;
export type SaveCashOutRuleApiResponse =
  /** status 200 Successful Response */ CashOutRuleResponse;
export type SaveCashOutRuleApiArg = {
  "Idempotency-Key": string;
  cashOutRuleRequest: CashOutRuleRequest;
};
export type StopCashOutRuleApiResponse =
  /** status 200 Successful Response */ CashOutRuleResponse;
export type StopCashOutRuleApiArg = {
  ruleId: string;
};
export type GetOperatorApiResponse =
  /** status 200 Successful Response */ OperatorResponse;
export type GetOperatorApiArg = void;
export type AcceptTermsApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type AcceptTermsApiArg = {
  consentRequest: ConsentRequest;
};
export type SendEmailVerificationCodeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type SendEmailVerificationCodeApiArg = void;
export type StartEmailChangeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type StartEmailChangeApiArg = {
  emailChangeRequest: EmailChangeRequest;
};
export type VerifyEmailApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type VerifyEmailApiArg = {
  codeAttempt: CodeAttempt;
};
export type StartPhoneChangeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type StartPhoneChangeApiArg = {
  phoneChangeRequest: PhoneChangeRequest;
};
export type SendNewPhoneCodeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type SendNewPhoneCodeApiArg = {
  codeAttempt: CodeAttempt;
};
export type VerifyNewPhoneApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type VerifyNewPhoneApiArg = {
  codeAttempt: CodeAttempt;
};
export type ListNetworksApiResponse =
  /** status 200 Successful Response */ PageAssetNetworkResponse;
export type ListNetworksApiArg = void;
export type GetDepositAddressApiResponse =
  /** status 200 Successful Response */ DepositAddressResponse;
export type GetDepositAddressApiArg = {
  assetCode: AssetCode;
  network?: Network | null;
};
export type GetVirtualAccountApiResponse =
  /** status 200 Successful Response */ VirtualAccountResponse;
export type GetVirtualAccountApiArg = void;
export type OpenVirtualAccountApiResponse =
  /** status 200 Successful Response */ VirtualAccountResponse;
export type OpenVirtualAccountApiArg = {
  virtualAccountRequest: VirtualAccountRequest;
};
export type GetUssdTermsApiResponse =
  /** status 200 Successful Response */ UssdTermsResponse;
export type GetUssdTermsApiArg = void;
export type CreateUssdRequestApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type CreateUssdRequestApiArg = {
  ussdRequest: UssdRequest;
};
export type GetIdentityApiResponse =
  /** status 200 Successful Response */ IdentityResponse;
export type GetIdentityApiArg = void;
export type VerifyIdentityApiResponse =
  /** status 200 Successful Response */ IdentityResponse;
export type VerifyIdentityApiArg = {
  identityVerificationRequest: IdentityVerificationRequest;
};
export type SubmitIdentityDocumentApiResponse =
  /** status 200 Successful Response */ IdentityDocumentResponse;
export type SubmitIdentityDocumentApiArg = {
  identityDocumentRequest: IdentityDocumentRequest;
};
export type GetInstructionOverviewApiResponse =
  /** status 200 Successful Response */ InstructionOverview;
export type GetInstructionOverviewApiArg = {
  limit?: number;
};
export type ListEndedInstructionsApiResponse =
  /** status 200 Successful Response */ InstructionPage;
export type ListEndedInstructionsApiArg = void;
export type ApproveInstructionsApiResponse = unknown;
export type ApproveInstructionsApiArg = {
  instructionApprovalRequest: InstructionApprovalRequest;
};
export type GetInstructionApiResponse =
  | /** status 200 Successful Response */ ({
      kind: "order";
    } & OrderResponse)
  | ({
      kind: "schedule";
    } & ScheduleResponse)
  | ({
      kind: "cash_out_rule";
    } & CashOutRuleResponse);
export type GetInstructionApiArg = {
  instructionId: string;
};
export type ListInstructionEventsApiResponse =
  /** status 200 Successful Response */ PageInstructionEventResponse;
export type ListInstructionEventsApiArg = {
  instructionId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListInvestmentPlansApiResponse =
  /** status 200 Successful Response */ PageInvestmentPlanResponse;
export type ListInvestmentPlansApiArg = void;
export type GetInvestmentSummaryApiResponse =
  /** status 200 Successful Response */ InvestmentSummaryResponse;
export type GetInvestmentSummaryApiArg = void;
export type ListInvestmentsApiResponse =
  /** status 200 Successful Response */ PageInvestmentResponse;
export type ListInvestmentsApiArg = {
  status?: InvestmentStatus | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateInvestmentApiResponse =
  /** status 200 Successful Response */ InvestmentResponse;
export type CreateInvestmentApiArg = {
  "Idempotency-Key": string;
  investmentRequest: InvestmentRequest;
};
export type GetInvestmentApiResponse =
  /** status 200 Successful Response */ InvestmentResponse;
export type GetInvestmentApiArg = {
  investmentId: string;
};
export type WithdrawInvestmentApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type WithdrawInvestmentApiArg = {
  investmentId: string;
  "Idempotency-Key": string;
  investmentWithdrawalRequest: InvestmentWithdrawalRequest;
};
export type GetLoanEligibilityApiResponse =
  /** status 200 Successful Response */ LoanEligibilityResponse;
export type GetLoanEligibilityApiArg = void;
export type ListLoansApiResponse =
  /** status 200 Successful Response */ PageLoanResponse;
export type ListLoansApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateLoanApiResponse =
  /** status 200 Successful Response */ LoanResponse;
export type CreateLoanApiArg = {
  "Idempotency-Key": string;
  loanRequest: LoanRequest;
};
export type GetLoanApiResponse =
  /** status 200 Successful Response */ LoanResponse;
export type GetLoanApiArg = {
  loanId: string;
};
export type CancelLoanApiResponse =
  /** status 200 Successful Response */ LoanResponse;
export type CancelLoanApiArg = {
  loanId: string;
};
export type ListLoanRepaymentsApiResponse =
  /** status 200 Successful Response */ PageTransactionSummary;
export type ListLoanRepaymentsApiArg = {
  loanId: string;
  cursor?: string | null;
  limit?: number;
};
export type RepayLoanApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type RepayLoanApiArg = {
  "Idempotency-Key": string;
  loanRepaymentRequest: LoanRepaymentRequest;
};
export type SetNicknameApiResponse = unknown;
export type SetNicknameApiArg = {
  nicknameRequest: NicknameRequest;
};
export type GetUnreadCountApiResponse =
  /** status 200 Successful Response */ UnreadCountResponse;
export type GetUnreadCountApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type ListNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ PageNotificationPreference;
export type ListNotificationPreferencesApiArg = void;
export type UpdateNotificationPreferenceApiResponse = unknown;
export type UpdateNotificationPreferenceApiArg = {
  category: NotificationCategory;
  notificationPreferenceRequest: NotificationPreferenceRequest;
};
export type RegisterPushDeviceApiResponse = unknown;
export type RegisterPushDeviceApiArg = {
  pushDeviceRequest: PushDeviceRequest;
};
export type GetOfflineRecordsApiResponse =
  /** status 200 Successful Response */ OfflineRecordsResponse;
export type GetOfflineRecordsApiArg = void;
export type ResendCodeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type ResendCodeApiArg = {
  codeResendRequest: CodeResendRequest;
};
export type PreviewOrderApiResponse =
  /** status 200 Successful Response */ OrderPreview;
export type PreviewOrderApiArg = {
  assetCode: AssetCode;
  currency: BaseCurrency;
  condition: PriceCondition;
  triggerPrice: string;
  type: OrderType;
  fromAmount: string;
};
export type PlaceOrderApiResponse =
  /** status 200 Successful Response */ OrderResponse;
export type PlaceOrderApiArg = {
  "Idempotency-Key": string;
  orderRequest: OrderRequest;
};
export type GetOrderApiResponse =
  /** status 200 Successful Response */ OrderResponse;
export type GetOrderApiArg = {
  orderId: string;
};
export type CancelOrderApiResponse =
  /** status 200 Successful Response */ OrderResponse;
export type CancelOrderApiArg = {
  orderId: string;
};
export type EditOrderApiResponse =
  /** status 200 Successful Response */ OrderResponse;
export type EditOrderApiArg = {
  orderId: string;
  "Idempotency-Key": string;
  orderRequest: OrderRequest;
};
export type ListPasskeysApiResponse =
  /** status 200 Successful Response */ PagePasskeyResponse;
export type ListPasskeysApiArg = void;
export type RegisterPasskeyApiResponse =
  /** status 200 Successful Response */ PasskeyResponse;
export type RegisterPasskeyApiArg = {
  passkeyRegistration: PasskeyRegistration;
};
export type CreatePasskeyOptionsApiResponse =
  /** status 200 Successful Response */ PasskeyCreationOptions;
export type CreatePasskeyOptionsApiArg = {
  passkeyOptionsRequest: PasskeyOptionsRequest;
};
export type RemoveLostPasskeysApiResponse = unknown;
export type RemoveLostPasskeysApiArg = {
  lostPasskeysRequest: LostPasskeysRequest;
};
export type RemovePasskeyApiResponse = unknown;
export type RemovePasskeyApiArg = {
  passkeyId: string;
  pinRequest: PinRequest;
};
export type ListPayeesApiResponse =
  /** status 200 Successful Response */ PagePayee;
export type ListPayeesApiArg = void;
export type CreatePaymentRequestApiResponse =
  /** status 200 Successful Response */ PaymentRequestResponse;
export type CreatePaymentRequestApiArg = {
  "Idempotency-Key"?: string | null;
  paymentRequestTerms: PaymentRequestTerms;
};
export type ListPaymentRequestsApiResponse =
  /** status 200 Successful Response */ PagePaymentRequestSummary;
export type ListPaymentRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListPayableRequestsApiResponse =
  /** status 200 Successful Response */ PagePaymentRequestSummary;
export type ListPayableRequestsApiArg = void;
export type GetPaymentRequestApiResponse =
  /** status 200 Successful Response */ PaymentRequestResponse;
export type GetPaymentRequestApiArg = {
  requestId: string;
};
export type CancelPaymentRequestApiResponse =
  /** status 200 Successful Response */ PaymentRequestResponse;
export type CancelPaymentRequestApiArg = {
  requestId: string;
};
export type PayPaymentRequestApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type PayPaymentRequestApiArg = {
  requestId: string;
  "Idempotency-Key": string;
  paymentRequestConfirmation: PaymentRequestConfirmation;
};
export type DeclinePaymentRequestApiResponse =
  /** status 200 Successful Response */ PaymentRequestResponse;
export type DeclinePaymentRequestApiArg = {
  requestId: string;
};
export type BlockRequesterApiResponse =
  /** status 200 Successful Response */ PaymentRequestResponse;
export type BlockRequesterApiArg = {
  requestId: string;
};
export type ListBlockedRequestersApiResponse =
  /** status 200 Successful Response */ PageRequesterBlockResponse;
export type ListBlockedRequestersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type UnblockRequesterApiResponse = unknown;
export type UnblockRequesterApiArg = {
  blockId: string;
};
export type GetPaymentApiResponse =
  /** status 200 Successful Response */ PaymentResponse;
export type GetPaymentApiArg = {
  idempotencyKey: string;
};
export type CreatePinResetPasskeyOptionsApiResponse =
  /** status 200 Successful Response */ PasskeyRequestOptions;
export type CreatePinResetPasskeyOptionsApiArg = void;
export type StartPinResetWithPasskeyApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type StartPinResetWithPasskeyApiArg = {
  passkeyAssertion: PasskeyAssertion;
};
export type SendPinResetEmailCodeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type SendPinResetEmailCodeApiArg = void;
export type StartPinResetWithEmailCodeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type StartPinResetWithEmailCodeApiArg = {
  codeAttempt: CodeAttempt;
};
export type ResetPinApiResponse =
  /** status 200 Successful Response */ PinResetResponse;
export type ResetPinApiArg = {
  pinResetRequest: PinResetRequest;
};
export type ValidateNewPinApiResponse = unknown;
export type ValidateNewPinApiArg = {
  newPinRequest: NewPinRequest;
};
export type VerifyPinApiResponse = unknown;
export type VerifyPinApiArg = {
  pinRequest: PinRequest;
};
export type ChangePinApiResponse = unknown;
export type ChangePinApiArg = {
  pinChangeRequest: PinChangeRequest;
};
export type CreatePinApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type CreatePinApiArg = {
  newPinRequest: NewPinRequest;
};
export type CreatePriceAlertApiResponse =
  /** status 200 Successful Response */ PriceAlertResponse;
export type CreatePriceAlertApiArg = {
  triggerRequest: TriggerRequest;
};
export type GetPriceAlertApiResponse =
  /** status 200 Successful Response */ PriceAlertResponse;
export type GetPriceAlertApiArg = {
  alertId: string;
};
export type CancelPriceAlertApiResponse =
  /** status 200 Successful Response */ PriceAlertResponse;
export type CancelPriceAlertApiArg = {
  alertId: string;
};
export type GetPriceHistoryApiResponse =
  /** status 200 Successful Response */ PriceHistoryResponse;
export type GetPriceHistoryApiArg = {
  assetCode: AssetCode;
  period: ChartPeriod;
};
export type ShareReceiptApiResponse =
  /** status 200 Successful Response */ DocumentResponse;
export type ShareReceiptApiArg = {
  transactionId: string;
};
export type GetSharedReceiptApiResponse =
  /** status 200 Successful Response */ SharedReceiptResponse;
export type GetSharedReceiptApiArg = {
  token: string;
};
export type GetRemittanceProfileApiResponse =
  /** status 200 Successful Response */ RemittanceProfileResponse;
export type GetRemittanceProfileApiArg = void;
export type UpdateRemittanceProfileApiResponse =
  /** status 200 Successful Response */ RemittanceProfileResponse;
export type UpdateRemittanceProfileApiArg = {
  remittanceProfileUpdate: RemittanceProfileUpdate;
};
export type ListRemittancesApiResponse =
  /** status 200 Successful Response */ PageRemittanceResponse;
export type ListRemittancesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetRemittanceApiResponse =
  /** status 200 Successful Response */ RemittanceDetailResponse;
export type GetRemittanceApiArg = {
  transferId: string;
};
export type CreateScheduleApiResponse =
  /** status 200 Successful Response */ ScheduleResponse;
export type CreateScheduleApiArg = {
  "Idempotency-Key": string;
  scheduleRequest: ScheduleRequest;
};
export type GetScheduleApiResponse =
  /** status 200 Successful Response */ ScheduleResponse;
export type GetScheduleApiArg = {
  scheduleId: string;
};
export type StopScheduleApiResponse =
  /** status 200 Successful Response */ ScheduleResponse;
export type StopScheduleApiArg = {
  scheduleId: string;
};
export type EditScheduleApiResponse =
  /** status 200 Successful Response */ ScheduleResponse;
export type EditScheduleApiArg = {
  scheduleId: string;
  "Idempotency-Key": string;
  scheduleRequest: ScheduleRequest;
};
export type SkipScheduleOccurrenceApiResponse =
  /** status 200 Successful Response */ ScheduleResponse;
export type SkipScheduleOccurrenceApiArg = {
  scheduleId: string;
  skipRequest: SkipRequest;
};
export type PauseScheduleApiResponse =
  /** status 200 Successful Response */ ScheduleResponse;
export type PauseScheduleApiArg = {
  scheduleId: string;
};
export type ResumeScheduleApiResponse =
  /** status 200 Successful Response */ ScheduleResponse;
export type ResumeScheduleApiArg = {
  scheduleId: string;
};
export type GetRepeatablePaymentApiResponse =
  /** status 200 Successful Response */ RepeatablePaymentResponse;
export type GetRepeatablePaymentApiArg = {
  transactionId: string;
};
export type ParseAddressApiResponse =
  /** status 200 Successful Response */ ParsedAddressResponse;
export type ParseAddressApiArg = {
  addressParseRequest: AddressParseRequest;
};
export type GetSendAvailabilityApiResponse =
  /** status 200 Successful Response */ SendAvailabilityResponse;
export type GetSendAvailabilityApiArg = {
  assetCode: AssetCode;
  network: Network;
  amount: string;
  address?: string | null;
};
export type CreateSendApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type CreateSendApiArg = {
  "Idempotency-Key": string;
  sendRequest: SendRequest;
};
export type ListSessionsApiResponse =
  /** status 200 Successful Response */ PageSessionResponse;
export type ListSessionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RevokeCurrentSessionApiResponse = unknown;
export type RevokeCurrentSessionApiArg = void;
export type RevokeOtherSessionsApiResponse = unknown;
export type RevokeOtherSessionsApiArg = {
  isLost?: boolean;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
  sessionId: string;
  isLost?: boolean;
};
export type CreateSignInPasskeyOptionsApiResponse =
  /** status 200 Successful Response */ PasskeyRequestOptions;
export type CreateSignInPasskeyOptionsApiArg = void;
export type SignInWithPasskeyApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type SignInWithPasskeyApiArg = {
  passkeySignInRequest: PasskeySignInRequest;
};
export type SendSignInCodeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type SendSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type SignInWithEmailCodeApiResponse =
  /** status 200 Successful Response */ SignInResponse | SmsChallenge;
export type SignInWithEmailCodeApiArg = {
  signInAttempt: SignInAttempt;
};
export type SignInWithSmsCodeApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type SignInWithSmsCodeApiArg = {
  signInAttempt: SignInAttempt;
};
export type SignUpApiResponse =
  /** status 200 Successful Response */ SignUpResponse;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type CancelSignUpApiResponse = unknown;
export type CancelSignUpApiArg = void;
export type ChangeSignUpContactsApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type ChangeSignUpContactsApiArg = {
  signUpContacts: SignUpContacts;
};
export type EnsurePhoneCodeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type EnsurePhoneCodeApiArg = void;
export type VerifyPhoneApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type VerifyPhoneApiArg = {
  codeAttempt: CodeAttempt;
};
export type CreateStatementApiResponse =
  /** status 200 Successful Response */ StatementResponse;
export type CreateStatementApiArg = {
  statementRequest: StatementRequest;
};
export type CreatePdfStatementApiResponse =
  /** status 200 Successful Response */ DocumentResponse;
export type CreatePdfStatementApiArg = {
  statementRequest: StatementRequest;
};
export type CreateGainsReportApiResponse =
  /** status 200 Successful Response */ StatementResponse;
export type CreateGainsReportApiArg = {
  gainsReportRequest: GainsReportRequest;
};
export type CreatePdfGainsReportApiResponse =
  /** status 200 Successful Response */ DocumentResponse;
export type CreatePdfGainsReportApiArg = {
  gainsReportRequest: GainsReportRequest;
};
export type GetSupportContactApiResponse =
  /** status 200 Successful Response */ SupportContactResponse;
export type GetSupportContactApiArg = void;
export type ListAnswersApiResponse =
  /** status 200 Successful Response */ PageAnswer;
export type ListAnswersApiArg = void;
export type ListTicketsApiResponse =
  /** status 200 Successful Response */ PageTicketSummary;
export type ListTicketsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateTicketApiResponse =
  /** status 200 Successful Response */ TicketResponse;
export type CreateTicketApiArg = {
  "Idempotency-Key": string;
  ticketRequest: TicketRequest;
};
export type GetTicketApiResponse =
  /** status 200 Successful Response */ TicketResponse;
export type GetTicketApiArg = {
  ticketId: string;
};
export type AddTicketMessageApiResponse =
  /** status 200 Successful Response */ TicketResponse;
export type AddTicketMessageApiArg = {
  ticketId: string;
  "Idempotency-Key": string;
  ticketMessageRequest: TicketMessageRequest;
};
export type CloseTicketApiResponse =
  /** status 200 Successful Response */ TicketResponse;
export type CloseTicketApiArg = {
  ticketId: string;
};
export type GetPausesApiResponse =
  /** status 200 Successful Response */ PausesResponse;
export type GetPausesApiArg = void;
export type LookUpRecipientApiResponse =
  /** status 200 Successful Response */ RecipientResponse;
export type LookUpRecipientApiArg = {
  recipientLookupRequest: RecipientLookupRequest;
};
export type ListRecentRecipientsApiResponse =
  /** status 200 Successful Response */ PageRecipientResponse;
export type ListRecentRecipientsApiArg = void;
export type CreateTransferApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type CreateTransferApiArg = {
  "Idempotency-Key": string;
  transferRequest: TransferRequest;
};
export type GetUploadLimitsApiResponse =
  /** status 200 Successful Response */ UploadLimitsResponse;
export type GetUploadLimitsApiArg = void;
export type CreateUploadApiResponse =
  /** status 200 Successful Response */ UploadResponse;
export type CreateUploadApiArg = {
  bodyCreateUpload: BodyCreateUpload;
};
export type DownloadUploadApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadUploadApiArg = {
  uploadId: string;
};
export type CreateWithdrawalApiResponse =
  /** status 200 Successful Response */ TransactionResponse;
export type CreateWithdrawalApiArg = {
  "Idempotency-Key": string;
  withdrawalRequest: WithdrawalRequest;
};
export type GetDailyLimitApiResponse =
  /** status 200 Successful Response */ DailyLimitResponse;
export type GetDailyLimitApiArg = void;
export type BaseCurrency = "NGN" | "USD" | "GBP" | "EUR" | "GHS" | "KES";
export type AssetCode = "NGN" | "USD" | "BTC" | "ETH" | "USDT" | "DASH" | "LTC";
export type AssetKind = "crypto" | "fiat";
export type Network =
  "bitcoin" | "ethereum" | "dash" | "litecoin" | "tron" | "bsc";
export type AssetResponse = {
  name: string;
  kind: AssetKind;
  decimals: number;
  network: Network | null;
  minimumSend: string | null;
  depositConfirmations: number | null;
};
export type BalanceResponse = {
  assetCode: AssetCode;
  asset: AssetResponse;
  enabled: boolean;
  available: string;
  locked: string;
  baseValue: string | null;
  price: string | null;
  dailyChangePct: string | null;
  priceStale: boolean;
};
export type PortfolioResponse = {
  baseCurrency: BaseCurrency;
  totalValue: string;
  dailyChange: string | null;
  dailyChangePct: string | null;
  pricesStale: boolean;
  balances: BalanceResponse[];
};
export type ErrorCode =
  | "unauthenticated"
  | "account_frozen"
  | "code_expired"
  | "code_incorrect"
  | "contact_change_locked"
  | "email_unverified"
  | "onboarding_incomplete"
  | "passkey_invalid"
  | "pin_incorrect"
  | "pin_reset_required"
  | "signature_invalid"
  | "not_found"
  | "method_not_allowed"
  | "request_timeout"
  | "account_not_empty"
  | "already_exists"
  | "email_taken"
  | "idempotency_key_reused"
  | "identity_taken"
  | "last_sign_in_method"
  | "loan_already_active"
  | "phone_taken"
  | "plan_changed"
  | "quote_expired"
  | "quote_used"
  | "request_closed"
  | "state_conflict"
  | "terms_changed"
  | "statement_in_progress"
  | "payload_too_large"
  | "above_maximum"
  | "address_book_full"
  | "address_frozen"
  | "address_invalid"
  | "asset_disabled"
  | "bank_account_not_found"
  | "below_minimum"
  | "bill_customer_not_found"
  | "daily_limit_exceeded"
  | "file_type_unsupported"
  | "identity_mismatch"
  | "instruction_limit_reached"
  | "insufficient_funds"
  | "loan_not_eligible"
  | "loan_overdue"
  | "order_already_triggered"
  | "network_unavailable"
  | "own_address"
  | "own_phone"
  | "own_request"
  | "pin_too_simple"
  | "pin_unchanged"
  | "rail_paused"
  | "recipient_not_found"
  | "request_limit_reached"
  | "requests_not_accepted"
  | "send_count_exceeded"
  | "statement_too_large"
  | "underage"
  | "validation_failed"
  | "pin_locked"
  | "rate_limited"
  | "server_error"
  | "liquidity_unavailable"
  | "prices_stale"
  | "provider_unavailable";
export type ErrorDetails = {
  assetCode?: AssetCode | null;
  limit?: string | null;
  maxFromAmount?: string | null;
  attemptsLeft?: number | null;
  lockedUntil?: string | null;
  retryAfterSeconds?: number | null;
  field?: string | null;
  reason?: string | null;
  networks?: Network[] | null;
};
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
};
export type ChartPeriod = "24h" | "7d" | "30d" | "1y";
export type GainPoint = {
  time: string;
  gain: string;
};
export type AssetGainResponse = {
  assetCode: AssetCode;
  value: string;
  gain: string;
};
export type PerformanceResponse = {
  baseCurrency: BaseCurrency;
  period: ChartPeriod;
  startTime: string;
  startValue: string | null;
  inflow: string | null;
  outflow: string | null;
  priceGain: string | null;
  fees: string | null;
  gain: string | null;
  endValue: string;
  points: GainPoint[];
  assets: AssetGainResponse[];
};
export type PositionResponse = {
  baseCurrency: BaseCurrency;
  averageCost: string | null;
  unrealizedGain: string | null;
  unrealizedGainPct: string | null;
  realizedGain: string | null;
  feesPaid: string | null;
  hasHistory: boolean;
};
export type RateResponse = {
  assetCode: AssetCode;
  currency: BaseCurrency;
  enabled: boolean;
  price: string;
  buyPrice: string;
  sellPrice: string;
  dailyChangePct: string | null;
  priceStale: boolean;
  sparkline: string[];
};
export type PageRateResponse = {
  items: RateResponse[];
  nextCursor: string | null;
};
export type TransactionType =
  | "fund"
  | "withdraw"
  | "buy"
  | "sell"
  | "swap"
  | "send"
  | "receive"
  | "remittance"
  | "bill"
  | "invest"
  | "invest_payout"
  | "loan_disburse"
  | "loan_repay";
export type TransactionStatus = "pending" | "completed" | "failed" | "reversed";
export type TransactionStep =
  | "created"
  | "held"
  | "released"
  | "rejected"
  | "submitted"
  | "completed"
  | "failed"
  | "reversed"
  | "paid_after_reversal";
export type AdjustmentDetails = {
  kind: "adjustment";
  reason: "forfeit" | "chargeback" | "recovery";
  originalTransactionId: string | null;
};
export type BillToken = {
  label: string;
  value: string;
};
export type BillDetails = {
  kind: "bill";
  category: "tv" | "electricity" | "airtime" | "data";
  providerName: string;
  customerRef: string;
  customerName: string | null;
  meterType: ("prepaid" | "postpaid") | null;
  planName: string | null;
  tokens: BillToken[];
  units: string | null;
  isDelayed: boolean;
};
export type ChainDetails = {
  kind: "chain";
  network: Network;
  address: string;
  isDelayed: boolean;
  confirmationCount: number | null;
  requiredConfirmationCount: number | null;
  isFrozen: boolean;
};
export type FundingDetails = {
  kind: "funding";
  method: "bank_transfer" | "ussd";
  bankName: string | null;
  senderName: string | null;
  senderAccountNumber: string | null;
  narration: string | null;
  dialString: string | null;
  expiresAt: string | null;
};
export type InvestmentDetails = {
  kind: "investment";
  investmentId: string;
  planName: string;
  annualRatePct: string;
  maturesAt: string;
  interest: string;
};
export type LoanDetails = {
  kind: "loan";
  loanId: string;
  outstandingAfter: string;
  dueAt: string;
  isAutomatic: boolean;
};
export type RemittanceDetails = {
  kind: "remittance";
  grossAmount: string;
  paypalFee: string;
  refundedAmount: string;
  shortfall: string | null;
};
export type TradeDetails = {
  kind: "trade";
  rate: string;
  feePct: string;
};
export type TransferDetails = {
  kind: "transfer";
  note: string | null;
  address: string | null;
  network: Network | null;
};
export type SaleTerms = {
  rate: string;
  feePct: string;
  feeNgn: string;
};
export type WithdrawalDetails = {
  kind: "withdrawal";
  bankCode: string;
  bankName: string;
  accountNumber: string;
  accountName: string;
  narration: string | null;
  soldAssetCode: AssetCode | null;
  soldAmount: string | null;
  saleTerms: SaleTerms | null;
  isDelayed: boolean;
};
export type TransactionSummary = {
  id: string;
  reference: string;
  type: TransactionType;
  isCredit: boolean;
  status: TransactionStatus;
  latestStep: TransactionStep;
  assetCode: AssetCode;
  amount: string;
  fee: string;
  toAssetCode: AssetCode | null;
  toAmount: string | null;
  quoteId: string | null;
  counterparty: string | null;
  counterpartyId: string | null;
  nickname: string | null;
  externalRef: string | null;
  idempotencyKey: string;
  details:
    | ({
        kind: "adjustment";
      } & AdjustmentDetails)
    | ({
        kind: "bill";
      } & BillDetails)
    | ({
        kind: "chain";
      } & ChainDetails)
    | ({
        kind: "funding";
      } & FundingDetails)
    | ({
        kind: "investment";
      } & InvestmentDetails)
    | ({
        kind: "loan";
      } & LoanDetails)
    | ({
        kind: "remittance";
      } & RemittanceDetails)
    | ({
        kind: "trade";
      } & TradeDetails)
    | ({
        kind: "transfer";
      } & TransferDetails)
    | ({
        kind: "withdrawal";
      } & WithdrawalDetails);
  createdAt: string;
  updatedAt: string;
};
export type PageTransactionSummary = {
  items: TransactionSummary[];
  nextCursor: string | null;
};
export type SuspenseStatus =
  "open" | "recovered" | "written_off" | "refunded" | "forfeited";
export type LatePayment = {
  status: SuspenseStatus;
  correctionId: string | null;
};
export type TimelineEvent = {
  step: TransactionStep;
  createdAt: string;
};
export type TransactionResponse = {
  id: string;
  reference: string;
  type: TransactionType;
  isCredit: boolean;
  status: TransactionStatus;
  latestStep: TransactionStep;
  assetCode: AssetCode;
  amount: string;
  fee: string;
  toAssetCode: AssetCode | null;
  toAmount: string | null;
  quoteId: string | null;
  counterparty: string | null;
  counterpartyId: string | null;
  nickname: string | null;
  externalRef: string | null;
  idempotencyKey: string;
  details:
    | ({
        kind: "adjustment";
      } & AdjustmentDetails)
    | ({
        kind: "bill";
      } & BillDetails)
    | ({
        kind: "chain";
      } & ChainDetails)
    | ({
        kind: "funding";
      } & FundingDetails)
    | ({
        kind: "investment";
      } & InvestmentDetails)
    | ({
        kind: "loan";
      } & LoanDetails)
    | ({
        kind: "remittance";
      } & RemittanceDetails)
    | ({
        kind: "trade";
      } & TradeDetails)
    | ({
        kind: "transfer";
      } & TransferDetails)
    | ({
        kind: "withdrawal";
      } & WithdrawalDetails);
  createdAt: string;
  updatedAt: string;
  latePayment: LatePayment | null;
  timeline: TimelineEvent[];
  explorerUrl: string | null;
};
export type TakingsResponse = {
  totalNgn: string;
  paymentCount: number;
  latestPayments: TransactionSummary[];
};
export type NotificationCategory =
  | "transaction"
  | "payment_request"
  | "instruction"
  | "price_alert"
  | "remittance"
  | "loan"
  | "support"
  | "identity"
  | "security";
export type InboxEntry = {
  id: string;
  category: NotificationCategory;
  resourceId: string | null;
  title: string;
  body: string;
  isRead: boolean;
  createdAt: string;
  transaction: TransactionSummary | null;
};
export type PageInboxEntry = {
  items: InboxEntry[];
  nextCursor: string | null;
};
export type TradeType = "buy" | "sell" | "swap";
export type QuoteStatus = "open" | "used" | "expired";
export type QuoteResponse = {
  id: string;
  type: TradeType;
  fromAsset: AssetCode;
  toAsset: AssetCode;
  fromAmount: string;
  toAmount: string;
  rate: string;
  feeAmount: string;
  feePct: string;
  status: QuoteStatus;
  expiresAt: string;
  expiresInSeconds: number;
};
export type QuoteRequest = {
  type: TradeType;
  fromAsset: AssetCode;
  toAsset: AssetCode;
  fromAmount?: string | null;
  toAmount?: string | null;
};
export type CredentialDescriptor = {
  id: string;
  type: "public-key";
};
export type PasskeyRequestOptions = {
  challenge: string;
  rpId: string;
  timeout: number;
  allowCredentials: CredentialDescriptor[];
  userVerification: "required";
};
export type AssertionData = {
  clientDataJSON: string;
  authenticatorData: string;
  signature: string;
};
export type PasskeyAssertion = {
  id: string;
  rawId: string;
  type: "public-key";
  response: AssertionData;
};
export type QuoteConfirmation = {
  pin?: string | null;
  passkeyAssertion?: PasskeyAssertion | null;
};
export type UserStatus = "active" | "frozen";
export type UserResponse = {
  id: string;
  email: string | null;
  emailVerified: boolean;
  phone: string;
  phoneVerified: boolean;
  legalName: string | null;
  baseCurrency: BaseCurrency;
  baseCurrencyChosen: boolean;
  acceptedTermsVersion: string | null;
  hasPin: boolean;
  pinLockedUntil: string | null;
  pinResetRequired: boolean;
  contactsLockedUntil: string | null;
  kycTier: number;
  status: UserStatus;
  createdAt: string;
};
export type DeletionBlocker =
  | "frozen"
  | "active_loan"
  | "active_investment"
  | "open_order"
  | "pending_transaction"
  | "pending_remittance"
  | "open_suspense_item";
export type RemainingBalance = {
  assetCode: AssetCode;
  amount: string;
};
export type DeletionCheckResponse = {
  blockers: DeletionBlocker[];
  balances: RemainingBalance[];
  canForfeit: boolean;
  forfeitLimitNgn: string;
  recurringInstructionCount: number;
};
export type ForfeitedBalance = {
  assetCode: AssetCode;
  amount: string;
};
export type AccountDeletionRequest = {
  pin: string;
  forfeitedBalances?: ForfeitedBalance[];
};
export type ProfileUpdate = {
  baseCurrency: BaseCurrency;
};
export type AddressBookEntryResponse = {
  assetCode: AssetCode;
  network: Network;
  id: string;
  label: string;
  address: string;
};
export type PageAddressBookEntryResponse = {
  items: AddressBookEntryResponse[];
  nextCursor: string | null;
};
export type AddressBookEntryRequest = {
  assetCode: AssetCode;
  network: Network;
  label: string;
  address: string;
};
export type AddressBookEntryUpdate = {
  label: string;
};
export type DetectedAddress = {
  assetCode: AssetCode;
  network: Network | null;
  address: string;
};
export type PageDetectedAddress = {
  items: DetectedAddress[];
  nextCursor: string | null;
};
export type AddressDetectionRequest = {
  addressOrUri: string;
};
export type AppVersionResponse = {
  minimumVersion: string;
  isUpdateRequired: boolean;
  appStoreUrl: string;
  playStoreUrl: string;
  termsVersion: string;
};
export type Bank = {
  code: string;
  name: string;
  shortName: string;
  supportsUssd: boolean;
};
export type PageBank = {
  items: Bank[];
  nextCursor: string | null;
};
export type ResolvedAccount = {
  bankCode: string;
  bankName: string;
  accountNumber: string;
  accountName: string;
};
export type BankAccountResponse = {
  bankCode: string;
  bankName: string;
  accountNumber: string;
  accountName: string;
  id: string;
  isDefault: boolean;
  counterpartyId: string;
  nickname: string | null;
};
export type PageBankAccountResponse = {
  items: BankAccountResponse[];
  nextCursor: string | null;
};
export type BankAccountRequest = {
  bankCode: string;
  accountNumber: string;
  isDefault?: boolean;
  nickname?: string | null;
};
export type BillProviderResponse = {
  code: string;
  name: string;
  phonePrefixes: string[];
};
export type BillAmountBounds = {
  minimum: string;
  maximum: string | null;
};
export type BillProviderPage = {
  items: BillProviderResponse[];
  nextCursor: string | null;
  amountBoundsNgn: BillAmountBounds | null;
};
export type BillCategory = "tv" | "electricity" | "airtime" | "data";
export type BillPlanResponse = {
  code: string;
  name: string;
  priceNgn: string;
  validityDays: number;
};
export type PageBillPlanResponse = {
  items: BillPlanResponse[];
  nextCursor: string | null;
};
export type BillCustomerResponse = {
  customerRef: string;
  customerName: string | null;
  renewalPlan: BillPlanResponse | null;
};
export type MeterType = "prepaid" | "postpaid";
export type BillPaymentRequest = {
  category: BillCategory;
  providerCode: string;
  customerRef: string;
  meterType?: MeterType;
  amountNgn?: string | null;
  planCode?: string | null;
  expectedPriceNgn?: string | null;
  pin: string;
};
export type RecentBillResponse = {
  category: BillCategory;
  providerCode: string;
  providerName: string;
  customerRef: string;
  meterType: MeterType | null;
  planCode: string | null;
  planName: string | null;
  amountNgn: string;
  nickname: string | null;
};
export type PageRecentBillResponse = {
  items: RecentBillResponse[];
  nextCursor: string | null;
};
export type BlockReason =
  | "account_frozen"
  | "approval_required"
  | "pin_locked"
  | "above_maximum"
  | "below_minimum"
  | "daily_limit_exceeded"
  | "insufficient_funds"
  | "liquidity_unavailable"
  | "prices_stale"
  | "rate_below_minimum"
  | "service_unavailable"
  | "bank_account_removed"
  | "plan_removed"
  | "price_increased"
  | "recipient_not_found"
  | "deadline_missed";
export type CashOutRuleResponse = {
  id: string;
  blockReason: BlockReason | null;
  createdAt: string;
  endedAt: string | null;
  kind: "cash_out_rule";
  assetCode: AssetCode;
  minimumRateNgn: string | null;
  bankAccountId: string;
  bankAccount: ResolvedAccount;
  nickname: string | null;
};
export type CashOutRuleRequest = {
  assetCode: AssetCode;
  bankAccountId: string;
  minimumRateNgn?: string | null;
  pin: string;
};
export type OperatorResponse = {
  legalName: string | null;
  address: string | null;
  licence: string | null;
  termsUrl: string;
  privacyUrl: string;
  termsVersion: string;
};
export type ConsentRequest = {
  termsVersion: string;
};
export type CodeDelivery = {
  codeId: string;
  digitCount: number;
  resendInSeconds: number;
  expiresInSeconds: number;
  hasFailed: boolean;
};
export type EmailChangeRequest = {
  pin: string;
  email: string;
};
export type CodeAttempt = {
  codeId: string;
  code: string;
};
export type PhoneChangeRequest = {
  pin: string;
  phone: string;
};
export type TokenStandard = "BEP-20" | "ERC-20" | "TRC-20";
export type AssetNetworkResponse = {
  assetCode: AssetCode;
  network: Network;
  name: string;
  tokenStandard: TokenStandard | null;
  contractAddress: string | null;
  decimals: number;
  minimumSend: string;
  depositConfirmations: number | null;
  arrivalMinutes: number;
  enabled: boolean;
};
export type PageAssetNetworkResponse = {
  items: AssetNetworkResponse[];
  nextCursor: string | null;
};
export type DepositAddressResponse = {
  assetCode: AssetCode;
  network: Network;
  address: string;
  memo: string | null;
};
export type VirtualAccountStatus = "active" | "pending" | "identity_required";
export type VirtualAccountResponse = {
  status: VirtualAccountStatus;
  bankName: string | null;
  accountNumber: string | null;
  accountName: string | null;
};
export type VirtualAccountRequest = {
  idNumber: string;
};
export type UssdTermsResponse = {
  minimumNgn: string;
  maximumNgn: string;
  lifetimeMinutes: number;
};
export type UssdRequest = {
  bankCode: string;
  amount: string;
};
export type IdNumberType = "bvn" | "nin";
export type IdentityRecordResponse = {
  idType: IdNumberType;
  idNumberLastDigits: string;
};
export type IdentityDocumentType =
  "national_id" | "passport" | "drivers_licence" | "voters_card";
export type IdentityDocumentStatus = "pending" | "approved" | "rejected";
export type IdentityDocumentResponse = {
  id: string;
  documentType: IdentityDocumentType;
  status: IdentityDocumentStatus;
  rejectionReason: string | null;
  createdAt: string;
};
export type TierResponse = {
  kycTier: number;
  dailyLimitNgn: string;
  maxLoanLimitNgn: string;
  remittanceHoldThresholdUsd: string;
};
export type IdentityResponse = {
  kycTier: number;
  remainingDailyLimitNgn: string;
  record: IdentityRecordResponse | null;
  latestDocument: IdentityDocumentResponse | null;
  tiers: TierResponse[];
  remittanceHoldWindowDays: number;
};
export type IdentityVerificationRequest = {
  legalName: string;
  dateOfBirth: string;
  idType: IdNumberType;
  idNumber: string;
};
export type IdentityDocumentRequest = {
  documentType: IdentityDocumentType;
  uploadId: string;
};
export type ScheduleStatus = "active" | "paused" | "stopped";
export type ScheduledBill = {
  kind: "bill";
  category: BillCategory;
  providerCode: string;
  providerName: string;
  customerRef: string;
  customerName: string | null;
  meterType: MeterType | null;
  planCode: string | null;
  planName: string | null;
  amountNgn: string;
};
export type ScheduledBuy = {
  kind: "buy";
  assetCode: AssetCode;
  amountNgn: string;
};
export type ScheduledTransfer = {
  kind: "transfer";
  recipientPhone: string;
  recipientName: string;
  assetCode: AssetCode;
  amount: string;
  note: string | null;
};
export type ScheduledWithdrawal = {
  kind: "withdrawal";
  bankAccountId: string;
  bankAccount: ResolvedAccount;
  amountNgn: string;
  narration: string | null;
};
export type Frequency = "daily" | "weekly" | "biweekly" | "monthly";
export type ScheduleResponse = {
  id: string;
  blockReason: BlockReason | null;
  createdAt: string;
  endedAt: string | null;
  kind: "schedule";
  status: ScheduleStatus;
  payment:
    | ({
        kind: "bill";
      } & ScheduledBill)
    | ({
        kind: "buy";
      } & ScheduledBuy)
    | ({
        kind: "transfer";
      } & ScheduledTransfer)
    | ({
        kind: "withdrawal";
      } & ScheduledWithdrawal);
  counterpartyId: string | null;
  nickname: string | null;
  frequency: Frequency;
  startDate: string;
  dayOfMonth: number;
  nextRunDate: string | null;
  nextRunAt: string | null;
};
export type PriceCondition = "at_or_below" | "at_or_above";
export type OrderType = "buy" | "sell";
export type OrderStatus = "open" | "filled" | "cancelled" | "expired";
export type OrderResponse = {
  id: string;
  blockReason: BlockReason | null;
  createdAt: string;
  endedAt: string | null;
  assetCode: AssetCode;
  currency: BaseCurrency;
  condition: PriceCondition;
  triggerPrice: string;
  kind: "order";
  type: OrderType;
  status: OrderStatus;
  fromAsset: AssetCode;
  toAsset: AssetCode;
  fromAmount: string;
  initialPrice: string;
  expiresAt: string;
  transactionId: string | null;
};
export type AlertStatus = "open" | "triggered" | "cancelled";
export type PriceAlertResponse = {
  assetCode: AssetCode;
  currency: BaseCurrency;
  condition: PriceCondition;
  triggerPrice: string;
  id: string;
  status: AlertStatus;
  createdAt: string;
};
export type Shortfall = {
  assetCode: AssetCode;
  amount: string;
  runDate: string;
  includesOverdueLoan: boolean;
};
export type InstructionRules = {
  maxOpenCount: number;
  earliestRunDate: string;
  tradeFeePct: string;
  minimumTradeNgn: string;
  maximumTradeUsd: string;
};
export type InstructionOverview = {
  schedules: ScheduleResponse[];
  orders: OrderResponse[];
  cashOutRules: CashOutRuleResponse[];
  priceAlerts: PriceAlertResponse[];
  shortfalls: Shortfall[];
  unapprovedCount: number;
  rules: InstructionRules;
};
export type InstructionPage = {
  items: (
    | ({
        kind: "cash_out_rule";
      } & CashOutRuleResponse)
    | ({
        kind: "order";
      } & OrderResponse)
    | ({
        kind: "schedule";
      } & ScheduleResponse)
  )[];
  nextCursor: string | null;
};
export type InstructionApprovalRequest = {
  instructionIds: string[];
  pin: string;
};
export type EventType =
  | "created"
  | "edited"
  | "approved"
  | "paused"
  | "resumed"
  | "executed"
  | "blocked"
  | "skipped"
  | "stopped"
  | "expired";
export type InstructionEventResponse = {
  id: string;
  type: EventType;
  reason: BlockReason | null;
  runDate: string | null;
  transaction: TransactionSummary | null;
  createdAt: string;
};
export type PageInstructionEventResponse = {
  items: InstructionEventResponse[];
  nextCursor: string | null;
};
export type InvestmentPlanResponse = {
  id: string;
  version: number;
  name: string;
  annualRatePct: string;
  termDays: number;
  returnPayer: string;
  riskStatement: string;
  minUsd: string;
  minNgn: string | null;
  active: boolean;
  maturesAt: string;
};
export type PageInvestmentPlanResponse = {
  items: InvestmentPlanResponse[];
  nextCursor: string | null;
};
export type InvestmentSummaryResponse = {
  activeCount: number;
  currency: BaseCurrency;
  accruedInterest: string;
  accruedValue: string;
};
export type InvestmentStatus = "active" | "matured" | "withdrawn";
export type InvestmentResponse = {
  id: string;
  planId: string;
  planName: string;
  annualRatePct: string;
  termDays: number;
  returnPayer: string | null;
  riskStatement: string | null;
  principal: string;
  currency: "USD" | "NGN";
  status: InvestmentStatus;
  elapsedDays: number;
  accruedInterest: string;
  accruedValue: string;
  interestAtMaturity: string;
  valueAtMaturity: string;
  transactionId: string;
  payoutTransactionId: string | null;
  startAt: string;
  maturesAt: string;
  closedAt: string | null;
};
export type PageInvestmentResponse = {
  items: InvestmentResponse[];
  nextCursor: string | null;
};
export type InvestmentRequest = {
  planId: string;
  planVersion?: number | null;
  principal: string;
  currency: "USD" | "NGN";
  pin: string;
};
export type InvestmentWithdrawalRequest = {
  pin: string;
};
export type LoanStatus =
  | "applied"
  | "approved"
  | "rejected"
  | "cancelled"
  | "disbursed"
  | "repaid"
  | "overdue";
export type LoanResponse = {
  id: string;
  reference: string;
  status: LoanStatus;
  principalNgn: string;
  ratePct: string;
  yearlyRatePct: string;
  tenorDays: number;
  interestNgn: string;
  totalNgn: string;
  outstanding: string;
  isRepaidLate: boolean;
  rejectionReason: string | null;
  createdAt: string;
  disbursedAt: string | null;
  dueAt: string | null;
  closedAt: string | null;
};
export type IneligibilityReason =
  | "account_frozen"
  | "identity_unverified"
  | "loan_on_another_account"
  | "recently_overdue"
  | "recent_chargeback";
export type LoanTermResponse = {
  tenorDays: number;
  ratePct: string;
  yearlyRatePct: string;
  dueAt: string;
  dueDate: string;
};
export type LoanEligibilityResponse = {
  activeLoan: LoanResponse | null;
  ineligibilityReason: IneligibilityReason | null;
  eligibleAt: string | null;
  minimumNgn: string;
  limitNgn: string;
  initialLimitNgn: string;
  terms: LoanTermResponse[];
  defaultTenorDays: number;
  ineligibilityDays: number;
};
export type PageLoanResponse = {
  items: LoanResponse[];
  nextCursor: string | null;
};
export type LoanRequest = {
  principalNgn: string;
  tenorDays: number;
  pin: string;
};
export type LoanRepaymentRequest = {
  loanId: string;
  amount: string;
  pin: string;
};
export type NicknameRequest = {
  counterpartyId: string;
  nickname: string | null;
};
export type UnreadCountResponse = {
  unreadCount: number;
};
export type NotificationPreference = {
  isPushEnabled: boolean;
  category: NotificationCategory;
  isRequired: boolean;
};
export type PageNotificationPreference = {
  items: NotificationPreference[];
  nextCursor: string | null;
};
export type NotificationPreferenceRequest = {
  isPushEnabled: boolean;
};
export type PushPlatform = "android" | "ios";
export type PushDeviceRequest = {
  platform: PushPlatform;
  deviceToken: string;
  hidesAmounts?: boolean | null;
};
export type VirtualAccountDetails = {
  bankName: string;
  accountNumber: string;
  accountName: string;
};
export type OfflineRecordsResponse = {
  virtualAccount: VirtualAccountDetails | null;
  transactions: TransactionSummary[];
};
export type CodeResendRequest = {
  codeId: string;
};
export type OrderPreview = {
  toAmount: string;
  feeAmount: string;
  feePct: string;
  currentPrice: string;
};
export type OrderRequest = {
  assetCode: AssetCode;
  currency: BaseCurrency;
  condition: PriceCondition;
  triggerPrice: string;
  type: OrderType;
  fromAmount: string;
  durationDays?: 1 | 7 | 30 | 90;
  pin: string;
};
export type PasskeyResponse = {
  id: string;
  deviceName: string;
  createdAt: string;
  lastUsedAt: string | null;
  otherDeviceNames: string[];
  sessionIds: string[];
  isOnOtherDevice: boolean;
};
export type PagePasskeyResponse = {
  items: PasskeyResponse[];
  nextCursor: string | null;
};
export type AttestationData = {
  clientDataJSON: string;
  attestationObject: string;
};
export type PasskeyAttestation = {
  id: string;
  rawId: string;
  type: "public-key";
  response: AttestationData;
};
export type PasskeyRegistration = {
  attestation: PasskeyAttestation;
  deviceName: string;
};
export type RelyingParty = {
  id: string;
  name: string;
};
export type PasskeyUser = {
  id: string;
  name: string;
  displayName: string;
};
export type CredentialParameters = {
  alg: number;
  type: "public-key";
};
export type AuthenticatorSelection = {
  residentKey: "required";
  requireResidentKey: boolean;
  userVerification: "required";
};
export type PasskeyCreationOptions = {
  challenge: string;
  rp: RelyingParty;
  user: PasskeyUser;
  pubKeyCredParams: CredentialParameters[];
  timeout: number;
  excludeCredentials: CredentialDescriptor[];
  authenticatorSelection: AuthenticatorSelection;
  attestation: "none";
};
export type PasskeyOptionsRequest = {
  pin: string;
  replacedPasskeyIds?: string[] | null;
};
export type LostPasskeysRequest = {
  pin: string;
  passkeyIds: string[];
};
export type PinRequest = {
  pin: string;
};
export type AddressDestination = {
  kind: "address";
  assetCode: AssetCode;
  network: Network;
  address: string;
};
export type BankDestination = {
  bankCode: string;
  bankName: string;
  accountNumber: string;
  accountName: string;
  kind: "bank_account";
};
export type BillDestination = {
  category: BillCategory;
  providerCode: string;
  providerName: string;
  customerRef: string;
  meterType: MeterType | null;
  planCode: string | null;
  planName: string | null;
  amountNgn: string;
  nickname: string | null;
  kind: "bill";
};
export type PersonDestination = {
  kind: "person";
  phone: string;
  displayName: string | null;
};
export type Payee = {
  counterpartyId: string;
  nickname: string | null;
  recentPaymentCount: number;
  destination:
    | ({
        kind: "address";
      } & AddressDestination)
    | ({
        kind: "bank_account";
      } & BankDestination)
    | ({
        kind: "bill";
      } & BillDestination)
    | ({
        kind: "person";
      } & PersonDestination);
};
export type PagePayee = {
  items: Payee[];
  nextCursor: string | null;
};
export type PaymentRequestStatus =
  | "open"
  | "paused"
  | "processing"
  | "paid"
  | "declined"
  | "cancelled"
  | "expired";
export type RequestParty = {
  displayName: string;
  nickname: string | null;
  phone: string | null;
};
export type PaymentRequestResponse = {
  id: string;
  status: PaymentRequestStatus;
  isOwn: boolean;
  counterparty: RequestParty | null;
  assetCode: AssetCode;
  amount: string;
  note: string | null;
  url: string | null;
  transactionId: string | null;
  createdAt: string;
  expiresAt: string;
  isRequesterVerified: boolean;
  paymentCount: number;
};
export type PaymentRequestTerms = {
  payerPhone?: string | null;
  assetCode: AssetCode;
  amount: string;
  note?: string | null;
};
export type PaymentRequestSummary = {
  id: string;
  status: PaymentRequestStatus;
  isOwn: boolean;
  counterparty: RequestParty | null;
  assetCode: AssetCode;
  amount: string;
  note: string | null;
  url: string | null;
  transactionId: string | null;
  createdAt: string;
  expiresAt: string;
};
export type PagePaymentRequestSummary = {
  items: PaymentRequestSummary[];
  nextCursor: string | null;
};
export type PaymentRequestConfirmation = {
  pin: string;
};
export type RequesterBlockResponse = {
  id: string;
  displayName: string;
  phone: string;
};
export type PageRequesterBlockResponse = {
  items: RequesterBlockResponse[];
  nextCursor: string | null;
};
export type ResourceType =
  "transaction" | "investment" | "loan" | "instruction";
export type PaymentResponse = {
  resourceType: ResourceType;
  resourceId: string;
};
export type PinResetResponse = {
  lockedUntil: string | null;
  reviewEndsAt: string;
};
export type PinResetRequest = {
  codeId: string;
  code: string;
  newPin: string;
};
export type NewPinRequest = {
  newPin: string;
};
export type PinChangeRequest = {
  pin: string;
  newPin: string;
};
export type TriggerRequest = {
  assetCode: AssetCode;
  currency: BaseCurrency;
  condition: PriceCondition;
  triggerPrice: string;
};
export type PricePoint = {
  time: string;
  price: string;
};
export type PriceHistoryResponse = {
  baseCurrency: BaseCurrency;
  changePct: string | null;
  points: PricePoint[];
};
export type DocumentResponse = {
  fileName: string;
  mimeType: string;
  contentBase64: string;
  verificationUrl: string;
};
export type DocumentField = {
  label: string;
  value: string;
};
export type ReceiptContent = {
  amount: string;
  time: string;
  fields: DocumentField[];
};
export type ReceiptStatus = {
  label: string;
  tone: "success" | "warning" | "danger";
  explanation: string;
};
export type SharedReceiptResponse = {
  content: ReceiptContent;
  status: ReceiptStatus;
};
export type RemittanceProfileResponse = {
  convertToNgn: boolean;
  handle: string;
  payUrl: string;
  minimumUsd: string;
  maximumUsd: string;
  holdThresholdUsd: string;
  holdWindowDays: number;
  holdHours: number;
  conversionFeePct: string;
};
export type RemittanceProfileUpdate = {
  convertToNgn: boolean;
};
export type RemittanceStatus = "pending" | "received" | "credited" | "failed";
export type PendingReason = "unmatched" | "not_usd" | "unsettled";
export type DisputeStatus = "open" | "lost" | "closed" | "won";
export type RemittanceResponse = {
  id: string;
  status: RemittanceStatus;
  pendingReason: PendingReason | null;
  senderName: string;
  paypalRef: string;
  currency: string;
  grossAmount: string;
  refundedAmount: string;
  paypalFee: string | null;
  usdAmount: string | null;
  remainingAmount: string;
  chargedBackAmount: string;
  convertToNgn: boolean;
  ngnAmount: string | null;
  heldUntil: string | null;
  isUnderReview: boolean;
  disputeStatus: DisputeStatus | null;
  transactionId: string | null;
  createdAt: string;
};
export type PageRemittanceResponse = {
  items: RemittanceResponse[];
  nextCursor: string | null;
};
export type RemittanceDetailResponse = {
  id: string;
  status: RemittanceStatus;
  pendingReason: PendingReason | null;
  senderName: string;
  paypalRef: string;
  currency: string;
  grossAmount: string;
  refundedAmount: string;
  paypalFee: string | null;
  usdAmount: string | null;
  remainingAmount: string;
  chargedBackAmount: string;
  convertToNgn: boolean;
  ngnAmount: string | null;
  heldUntil: string | null;
  isUnderReview: boolean;
  disputeStatus: DisputeStatus | null;
  transactionId: string | null;
  createdAt: string;
  convertibleAmount: string;
};
export type ScheduledBillRequest = {
  category: BillCategory;
  providerCode: string;
  customerRef: string;
  meterType?: MeterType;
  amountNgn?: string | null;
  planCode?: string | null;
  expectedPriceNgn?: string | null;
  kind: "bill";
};
export type ScheduledBuyRequest = {
  kind: "buy";
  assetCode: AssetCode;
  amountNgn: string;
};
export type ScheduledTransferRequest = {
  recipientPhone: string;
  assetCode: AssetCode;
  amount: string;
  note?: string | null;
  kind: "transfer";
};
export type ScheduledWithdrawalRequest = {
  kind: "withdrawal";
  bankAccountId: string;
  amountNgn: string;
  narration?: string | null;
};
export type ScheduleRequest = {
  payment:
    | ({
        kind: "bill";
      } & ScheduledBillRequest)
    | ({
        kind: "buy";
      } & ScheduledBuyRequest)
    | ({
        kind: "transfer";
      } & ScheduledTransferRequest)
    | ({
        kind: "withdrawal";
      } & ScheduledWithdrawalRequest);
  frequency: Frequency;
  startDate: string;
  dayOfMonth?: number | null;
  pin: string;
};
export type SkipRequest = {
  runDate: string;
};
export type RepeatablePaymentResponse = {
  payment:
    | (
        | ({
            kind: "bill";
          } & ScheduledBill)
        | ({
            kind: "buy";
          } & ScheduledBuy)
        | ({
            kind: "transfer";
          } & ScheduledTransfer)
        | ({
            kind: "withdrawal";
          } & ScheduledWithdrawal)
      )
    | null;
  scheduleId: string | null;
};
export type ParsedAddressResponse = {
  network: Network | null;
  networks: Network[];
  address: string;
  amount: string | null;
  countsTowardDailyLimit: boolean;
  hasChecksum: boolean;
  isKnown: boolean;
  wasPaid: boolean;
  savedLabel: string | null;
  lookalikeAddress: string | null;
  lookalikeLabel: string | null;
};
export type AddressParseRequest = {
  assetCode: AssetCode;
  network?: Network | null;
  addressOrUri: string;
};
export type SendAvailabilityResponse = {
  canSend: boolean;
  isDelayed: boolean;
  alternativeNetworks: Network[];
};
export type SendRequest = {
  assetCode: AssetCode;
  network: Network;
  address: string;
  amount: string;
  pin: string;
};
export type SessionResponse = {
  id: string;
  deviceName: string;
  isCurrent: boolean;
  createdAt: string;
  lastUsedAt: string;
};
export type PageSessionResponse = {
  items: SessionResponse[];
  nextCursor: string | null;
};
export type SignInResponse = {
  accessToken: string;
};
export type PasskeySignInRequest = {
  passkeyAssertion: PasskeyAssertion;
  deviceName: string;
};
export type SignInCodeRequest = {
  email: string;
};
export type SmsChallenge = {
  delivery: CodeDelivery;
  phoneSuffix: string;
};
export type SignInAttempt = {
  codeId: string;
  code: string;
  deviceName: string;
};
export type SignUpResponse = {
  accessToken: string;
  passkeyOptions: PasskeyCreationOptions;
};
export type SignUpRequest = {
  email: string;
  phone: string;
  deviceName: string;
  termsVersion?: string | null;
};
export type SignUpContacts = {
  email: string;
  phone: string;
};
export type StatementResponse = {
  fileName: string;
  csv: string;
};
export type StatementRequest = {
  fromDate: string;
  toDate: string;
  assetCode?: AssetCode | null;
};
export type GainsReportRequest = {
  year: number;
};
export type SupportContactResponse = {
  email: string;
  phone: string | null;
  whatsapp: string | null;
  maxSubjectLength: number;
  maxMessageLength: number;
};
export type AnswerTopic =
  | "pending_payment"
  | "funding"
  | "fees"
  | "limits"
  | "bills"
  | "wrong_recipient"
  | "coin_deposits"
  | "remittances"
  | "investments"
  | "loans"
  | "forgotten_pin"
  | "lost_phone";
export type Answer = {
  topic: AnswerTopic;
  question: string;
  text: string;
  keywords: string;
};
export type PageAnswer = {
  items: Answer[];
  nextCursor: string | null;
};
export type TicketStatus = "open" | "answered" | "closed";
export type TicketSummary = {
  id: string;
  subject: string;
  body: string;
  status: TicketStatus;
  createdAt: string;
  updatedAt: string;
};
export type PageTicketSummary = {
  items: TicketSummary[];
  nextCursor: string | null;
};
export type MessageAuthor = "customer" | "staff";
export type UploadResponse = {
  id: string;
  fileName: string;
  contentType: string;
  sizeBytes: number;
};
export type TicketMessageResponse = {
  sequenceNumber: number;
  author: MessageAuthor;
  body: string;
  attachment: UploadResponse | null;
  createdAt: string;
};
export type TicketResponse = {
  id: string;
  subject: string;
  body: string;
  status: TicketStatus;
  createdAt: string;
  updatedAt: string;
  transaction: TransactionSummary | null;
  messages: TicketMessageResponse[];
};
export type TicketRequest = {
  body: string;
  uploadId?: string | null;
  subject: string;
  transactionId?: string | null;
};
export type TicketMessageRequest = {
  body: string;
  uploadId?: string | null;
};
export type ProductSwitch = "withdrawals" | "funding" | "loans";
export type PausesResponse = {
  rails: (ProductSwitch | BillCategory | Network)[];
  assetCodes: AssetCode[];
};
export type RecipientResponse = {
  phone: string;
  displayName: string;
  hasVerifiedName: boolean;
  counterpartyId: string;
  nickname: string | null;
  paymentCount: number;
};
export type RecipientLookupRequest = {
  phone: string;
};
export type PageRecipientResponse = {
  items: RecipientResponse[];
  nextCursor: string | null;
};
export type TransferRequest = {
  recipientPhone: string;
  assetCode: AssetCode;
  amount: string;
  note?: string | null;
  pin: string;
};
export type UploadLimitsResponse = {
  maxBytes: number;
  contentTypes: string[];
};
export type BodyCreateUpload = {
  file: Blob;
};
export type UnsavedBankAccount = {
  bankCode: string;
  accountNumber: string;
  accountName: string;
};
export type WithdrawalRequest = {
  bankAccountId?: string | null;
  amount: string;
  pin: string;
  quoteId?: string | null;
  narration?: string | null;
  bankAccount?: UnsavedBankAccount | null;
};
export type DailyLimitResponse = {
  limitNgn: string;
  remainingNgn: string;
  hasHigherTier: boolean;
  minimumWithdrawalNgn: string;
};
export const {
  useGetPortfolioQuery,
  useLazyGetPortfolioQuery,
  useGetPerformanceQuery,
  useLazyGetPerformanceQuery,
  useGetPositionQuery,
  useLazyGetPositionQuery,
  useListRatesQuery,
  useLazyListRatesQuery,
  useListTransactionsQuery,
  useLazyListTransactionsQuery,
  useGetTransactionQuery,
  useLazyGetTransactionQuery,
  useGetTakingsQuery,
  useLazyGetTakingsQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useCreateQuoteMutation,
  useGetQuoteQuery,
  useLazyGetQuoteQuery,
  useCreateQuotePasskeyOptionsMutation,
  useConfirmQuoteMutation,
  useFreezeAccountMutation,
  useCheckAccountDeletionQuery,
  useLazyCheckAccountDeletionQuery,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useDeleteAccountMutation,
  useUpdateProfileMutation,
  useListAddressBookEntriesQuery,
  useLazyListAddressBookEntriesQuery,
  useCreateAddressBookEntryMutation,
  useRenameAddressBookEntryMutation,
  useDeleteAddressBookEntryMutation,
  useDetectAddressesQuery,
  useLazyDetectAddressesQuery,
  useGetAppVersionQuery,
  useLazyGetAppVersionQuery,
  useListBanksQuery,
  useLazyListBanksQuery,
  useResolveBankAccountQuery,
  useLazyResolveBankAccountQuery,
  useListBankAccountsQuery,
  useLazyListBankAccountsQuery,
  useSaveBankAccountMutation,
  useSetDefaultBankAccountMutation,
  useDeleteBankAccountMutation,
  useListBillProvidersQuery,
  useLazyListBillProvidersQuery,
  useListBillPlansQuery,
  useLazyListBillPlansQuery,
  useGetBillCustomerQuery,
  useLazyGetBillCustomerQuery,
  useCreateBillPaymentMutation,
  useListRecentBillsQuery,
  useLazyListRecentBillsQuery,
  useSaveCashOutRuleMutation,
  useStopCashOutRuleMutation,
  useGetOperatorQuery,
  useLazyGetOperatorQuery,
  useAcceptTermsMutation,
  useSendEmailVerificationCodeMutation,
  useStartEmailChangeMutation,
  useVerifyEmailMutation,
  useStartPhoneChangeMutation,
  useSendNewPhoneCodeMutation,
  useVerifyNewPhoneMutation,
  useListNetworksQuery,
  useLazyListNetworksQuery,
  useGetDepositAddressQuery,
  useLazyGetDepositAddressQuery,
  useGetVirtualAccountQuery,
  useLazyGetVirtualAccountQuery,
  useOpenVirtualAccountMutation,
  useGetUssdTermsQuery,
  useLazyGetUssdTermsQuery,
  useCreateUssdRequestMutation,
  useGetIdentityQuery,
  useLazyGetIdentityQuery,
  useVerifyIdentityMutation,
  useSubmitIdentityDocumentMutation,
  useGetInstructionOverviewQuery,
  useLazyGetInstructionOverviewQuery,
  useListEndedInstructionsQuery,
  useLazyListEndedInstructionsQuery,
  useApproveInstructionsMutation,
  useGetInstructionQuery,
  useLazyGetInstructionQuery,
  useListInstructionEventsQuery,
  useLazyListInstructionEventsQuery,
  useListInvestmentPlansQuery,
  useLazyListInvestmentPlansQuery,
  useGetInvestmentSummaryQuery,
  useLazyGetInvestmentSummaryQuery,
  useListInvestmentsQuery,
  useLazyListInvestmentsQuery,
  useCreateInvestmentMutation,
  useGetInvestmentQuery,
  useLazyGetInvestmentQuery,
  useWithdrawInvestmentMutation,
  useGetLoanEligibilityQuery,
  useLazyGetLoanEligibilityQuery,
  useListLoansQuery,
  useLazyListLoansQuery,
  useCreateLoanMutation,
  useGetLoanQuery,
  useLazyGetLoanQuery,
  useCancelLoanMutation,
  useListLoanRepaymentsQuery,
  useLazyListLoanRepaymentsQuery,
  useRepayLoanMutation,
  useSetNicknameMutation,
  useGetUnreadCountQuery,
  useLazyGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useListNotificationPreferencesQuery,
  useLazyListNotificationPreferencesQuery,
  useUpdateNotificationPreferenceMutation,
  useRegisterPushDeviceMutation,
  useGetOfflineRecordsQuery,
  useLazyGetOfflineRecordsQuery,
  useResendCodeMutation,
  usePreviewOrderQuery,
  useLazyPreviewOrderQuery,
  usePlaceOrderMutation,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useCancelOrderMutation,
  useEditOrderMutation,
  useListPasskeysQuery,
  useLazyListPasskeysQuery,
  useRegisterPasskeyMutation,
  useCreatePasskeyOptionsMutation,
  useRemoveLostPasskeysMutation,
  useRemovePasskeyMutation,
  useListPayeesQuery,
  useLazyListPayeesQuery,
  useCreatePaymentRequestMutation,
  useListPaymentRequestsQuery,
  useLazyListPaymentRequestsQuery,
  useListPayableRequestsQuery,
  useLazyListPayableRequestsQuery,
  useGetPaymentRequestQuery,
  useLazyGetPaymentRequestQuery,
  useCancelPaymentRequestMutation,
  usePayPaymentRequestMutation,
  useDeclinePaymentRequestMutation,
  useBlockRequesterMutation,
  useListBlockedRequestersQuery,
  useLazyListBlockedRequestersQuery,
  useUnblockRequesterMutation,
  useGetPaymentQuery,
  useLazyGetPaymentQuery,
  useCreatePinResetPasskeyOptionsMutation,
  useStartPinResetWithPasskeyMutation,
  useSendPinResetEmailCodeMutation,
  useStartPinResetWithEmailCodeMutation,
  useResetPinMutation,
  useValidateNewPinMutation,
  useVerifyPinMutation,
  useChangePinMutation,
  useCreatePinMutation,
  useCreatePriceAlertMutation,
  useGetPriceAlertQuery,
  useLazyGetPriceAlertQuery,
  useCancelPriceAlertMutation,
  useGetPriceHistoryQuery,
  useLazyGetPriceHistoryQuery,
  useShareReceiptMutation,
  useGetSharedReceiptQuery,
  useLazyGetSharedReceiptQuery,
  useGetRemittanceProfileQuery,
  useLazyGetRemittanceProfileQuery,
  useUpdateRemittanceProfileMutation,
  useListRemittancesQuery,
  useLazyListRemittancesQuery,
  useGetRemittanceQuery,
  useLazyGetRemittanceQuery,
  useCreateScheduleMutation,
  useGetScheduleQuery,
  useLazyGetScheduleQuery,
  useStopScheduleMutation,
  useEditScheduleMutation,
  useSkipScheduleOccurrenceMutation,
  usePauseScheduleMutation,
  useResumeScheduleMutation,
  useGetRepeatablePaymentQuery,
  useLazyGetRepeatablePaymentQuery,
  useParseAddressQuery,
  useLazyParseAddressQuery,
  useGetSendAvailabilityQuery,
  useLazyGetSendAvailabilityQuery,
  useCreateSendMutation,
  useListSessionsQuery,
  useLazyListSessionsQuery,
  useRevokeCurrentSessionMutation,
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
  useCreateSignInPasskeyOptionsMutation,
  useSignInWithPasskeyMutation,
  useSendSignInCodeMutation,
  useSignInWithEmailCodeMutation,
  useSignInWithSmsCodeMutation,
  useSignUpMutation,
  useCancelSignUpMutation,
  useChangeSignUpContactsMutation,
  useEnsurePhoneCodeMutation,
  useVerifyPhoneMutation,
  useCreateStatementMutation,
  useCreatePdfStatementMutation,
  useCreateGainsReportMutation,
  useCreatePdfGainsReportMutation,
  useGetSupportContactQuery,
  useLazyGetSupportContactQuery,
  useListAnswersQuery,
  useLazyListAnswersQuery,
  useListTicketsQuery,
  useLazyListTicketsQuery,
  useCreateTicketMutation,
  useGetTicketQuery,
  useLazyGetTicketQuery,
  useAddTicketMessageMutation,
  useCloseTicketMutation,
  useGetPausesQuery,
  useLazyGetPausesQuery,
  useLookUpRecipientQuery,
  useLazyLookUpRecipientQuery,
  useListRecentRecipientsQuery,
  useLazyListRecentRecipientsQuery,
  useCreateTransferMutation,
  useGetUploadLimitsQuery,
  useLazyGetUploadLimitsQuery,
  useCreateUploadMutation,
  useDownloadUploadQuery,
  useLazyDownloadUploadQuery,
  useCreateWithdrawalMutation,
  useGetDailyLimitQuery,
  useLazyGetDailyLimitQuery,
} = injectedRtkApi;
