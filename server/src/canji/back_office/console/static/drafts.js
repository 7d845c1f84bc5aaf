// Keeps a submitted form until the server has recorded it, so that it survives an expired sign-in.

const { staffMemberId, hasError } = document.querySelector(".console").dataset;
const storageKey = `draft:${staffMemberId}`;
// Only a recorded decision leads to a page with a new value here.
const recordedId = new URLSearchParams(location.search).get("recorded");
const forms = [...document.querySelectorAll("form.decision")];

function saveDraft(form) {
  const fields = [...form.querySelectorAll("input:not([type=hidden]), select, textarea")];
  const values = fields.map(({ id, value, checked }) => ({ id, value, checked }));
  const url = form.getAttribute("action");
  sessionStorage.setItem(storageKey, JSON.stringify({ url, recordedId, values }));
}

function restoreDraft({ values }) {
  for (const { id, value, checked } of values) {
    const field = document.getElementById(id);
    if (field) {
      Object.assign(field, { value, checked });
      field.closest("details")?.setAttribute("open", "");
      field.dispatchEvent(new Event("input", { bubbles: true }));
      document.getElementById("draft-notice").hidden = false;
    }
  }
}

for (const form of forms) {
  form.addEventListener("submit", () => saveDraft(form));
}
document.querySelector("form.session").addEventListener("submit", () => sessionStorage.clear());

const draft = JSON.parse(sessionStorage.getItem(storageKey));
// A page with an error already holds the typed text.
if (hasError || (recordedId && recordedId !== draft?.recordedId)) {
  sessionStorage.removeItem(storageKey);
} else if (draft && forms.some((form) => form.getAttribute("action") === draft.url)) {
  sessionStorage.removeItem(storageKey);
  restoreDraft(draft);
}
