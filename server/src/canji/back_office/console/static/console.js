// The console works without this script. It only guards typed text and repeated clicks.

// After an error, the page arrives with the typed text.
let hasUnsavedInput = [...document.querySelectorAll("textarea")].some(({ value }) => value);
let isSubmitting = false;

for (const form of document.querySelectorAll("form.decision")) {
  form.addEventListener("input", () => {
    hasUnsavedInput = true;
  });
  form.addEventListener("submit", (event) => {
    if (isSubmitting) {
      event.preventDefault();
    }
    isSubmitting = true;
  });
}

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedInput && !isSubmitting) {
    event.preventDefault();
  }
});

// A page restored by the Back button keeps its variables.
window.addEventListener("pageshow", () => {
  isSubmitting = false;
});
