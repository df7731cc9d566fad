import { Server } from 'node:net';

/**
 * Makes `server.listen(port)` bind 127.0.0.1 in this process. Bluesky's servers have no host
 * setting, and would otherwise expose their published admin password on every interface.
 */
export function restrictListenersToLoopback(): void {
  Server.prototype.listen = new Proxy(Server.prototype.listen, {
    apply(listen, server, parameters) {
      const hasOnlyPort = parameters.length === 1 && typeof parameters[0] === 'number';
      return Reflect.apply(listen, server, hasOnlyPort ? [parameters[0], '127.0.0.1'] : parameters);
    },
  });
}
