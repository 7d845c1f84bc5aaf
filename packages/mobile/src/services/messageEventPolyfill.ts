// partysocket copies each message into a global MessageEvent, which React Native does not define.
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data: unknown }) {
    super(type);
    this.data = data;
  }
}

if (!("MessageEvent" in globalThis)) {
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}
