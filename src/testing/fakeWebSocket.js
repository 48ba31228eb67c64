/** Replaces the global `WebSocket`, and returns the list to which each new socket is added. */
export function installFakeWebSocket() {
  const sockets = [];

  global.WebSocket = class FakeWebSocket {
    sentMessages = [];
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    send(data) {
      this.sentMessages.push(JSON.parse(data));
    }

    close(code = 1000) {
      this.isClosed = true;
      this.onclose?.({ code });
    }

    emitMessage(message) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }

    completeHandshake() {
      this.onopen();
      this.emitMessage({ type: 'ready' });
    }
  };
  return sockets;
}
