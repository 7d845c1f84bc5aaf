const MESSAGE_COUNT = 6;
const POLL_INTERVAL_MS = 2000;

let renderedJson = "[]";

function renderMessage({ to, text }) {
  const recipient = document.createElement("strong");
  recipient.textContent = to;
  const item = document.createElement("li");
  item.append(recipient, document.createElement("br"), text.split("\n")[0]);
  return item;
}

async function refreshMessages() {
  const { items } = await (await fetch("/dev/messages")).json();
  const messages = items.slice(0, MESSAGE_COUNT);
  // Replacing an unchanged list would clear a code that is selected for copying.
  if (JSON.stringify(messages) !== renderedJson) {
    renderedJson = JSON.stringify(messages);
    document
      .querySelector("#messages")
      .replaceChildren(...messages.map(renderMessage));
  }
}

setInterval(refreshMessages, POLL_INTERVAL_MS);
refreshMessages();
