// Submits a form as JSON to data-path, in which {name} stands for the field of that name.
// data-reload reloads the page after a success, for a form that changes what the page lists.
document.addEventListener("submit", async (event) => {
  event.preventDefault();
  const form = event.target;
  const fields = Object.fromEntries(new FormData(form));
  const path = form.dataset.path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(fields[name]),
  );
  const response = await fetch(path, {
    method: form.dataset.method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(fields),
  });
  form.querySelector("output").textContent = response.ok
    ? "Done"
    : (await response.json()).message;
  if (response.ok && "reload" in form.dataset) {
    location.reload();
  }
});
