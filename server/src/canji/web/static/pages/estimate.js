// Keeps the Naira estimate in step with the amount. The form also works without this script.
const DEBOUNCE_MS = 250;

const amountInput = document.getElementById("amount");
const estimateOutput = document.getElementById("estimate");
let timeoutId;

async function fetchEstimate(amount) {
  try {
    const query = new URLSearchParams({ amount });
    const response = await fetch(`/pay/estimate?${query}`);
    return response.ok ? await response.text() : "";
  } catch {
    return "";
  }
}

async function updateEstimate() {
  const amount = amountInput.value;
  const estimate = await fetchEstimate(amount);
  // A late reply must not describe an amount that has since changed.
  if (amountInput.value === amount) {
    estimateOutput.textContent = estimate;
  }
}

// The page is never cached, so Back loads it again from this history entry's address.
amountInput.form.addEventListener("submit", () => {
  const query = new URLSearchParams(location.search);
  query.set("amount", amountInput.value);
  history.replaceState(null, "", `?${query}`);
});

amountInput.addEventListener("input", () => {
  amountInput.ariaInvalid = "false";
  document.getElementById("error").textContent = "";
  clearTimeout(timeoutId);
  timeoutId = setTimeout(updateEstimate, DEBOUNCE_MS);
});
