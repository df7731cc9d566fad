import { once } from 'node:events';
import { createServer } from 'node:http';

import { Server } from 'socket.io';
import type { Socket } from 'socket.io';
import { z } from 'zod';

import type {
  ChatEvent,
  ChatEventBatch,
  ChatMessage,
  ChatSyncRequest,
  Conversation,
  MessageReference,
  MessageSendRequest,
  MessageSendResult,
  ReactionRequest,
  SocketAcknowledgement,
} from '@/api/generated/types.gen';

/** An in-process stand-in for the backend's socket, which echoes one account's events in one chat. */
export class EchoServer {
  /** In the order of arrival. */
  readonly messagesById = new Map<string, ChatMessage>();
  private readonly events: ChatEvent[] = [];
  private readonly httpServer = createServer();
  readonly server = new Server(this.httpServer, { transports: ['websocket'], serveClient: false });

  constructor(
    private readonly senderDid: string,
    private readonly conversation: Conversation,
  ) {
    this.server.on('connection', (socket) => this.addHandlers(socket));
  }

  /** Listens on a free loopback port, and returns the URL. */
  async start(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = z.object({ port: z.number() }).parse(this.httpServer.address());
    return `http://127.0.0.1:${port}`;
  }

  /** Emits `event` to the connected sockets, and keeps it for `chat.sync`. */
  publishEvent(event: ChatEvent): void {
    this.events.push(event);
    this.server.emit(event.type, event);
  }

  private addHandlers(socket: Socket): void {
    function addHandler<Payload>(event: string, handleEvent: (payload: Payload) => unknown): void {
      socket.on(event, (payload: Payload, acknowledge: (result: SocketAcknowledgement) => void) =>
        acknowledge({ data: handleEvent(payload) }),
      );
    }

    addHandler('message.send', (request: MessageSendRequest) => this.sendMessage(request));
    addHandler('reaction.add', (request: ReactionRequest) => this.addReaction(request));
    addHandler('message.delete', (reference: MessageReference) => this.deleteMessage(reference));
    addHandler('chat.sync', (request: ChatSyncRequest) => this.replayEvents(request));
    addHandler('convo.open', () => undefined);
  }

  private createRev(): string {
    return `9${String(this.events.length).padStart(6, '0')}`;
  }

  private sendMessage({ convoId, clientId, segments }: MessageSendRequest): MessageSendResult {
    const sentMessage = [...this.messagesById.values()].find(
      (other) => other.clientId === clientId,
    );
    if (sentMessage) return { message: sentMessage };

    const rev = this.createRev();
    const message: ChatMessage = {
      type: 'message',
      id: rev,
      rev,
      clientId,
      senderDid: this.senderDid,
      sentAt: new Date().toISOString(),
      text: segments.map(({ text }) => text).join(''),
      segments,
      reactions: [],
    };
    this.messagesById.set(message.id, message);
    this.publishEvent({ type: 'message.new', rev, convoId, message });
    return { message };
  }

  private addReaction({ convoId, messageId, value }: ReactionRequest): ChatMessage {
    const storedMessage = this.messagesById.get(messageId);
    if (!storedMessage) throw new Error(`No message has messageId ${messageId}`);

    const rev = this.createRev();
    const reactions = [...storedMessage.reactions, { value, senderDid: this.senderDid }];
    const message = { ...storedMessage, rev, reactions };
    this.messagesById.set(messageId, message);
    this.publishEvent({ type: 'reaction', rev, convoId, message });
    return message;
  }

  private deleteMessage({ convoId, messageId }: MessageReference): void {
    const rev = this.createRev();
    const conversation = { ...this.conversation, rev };
    this.messagesById.delete(messageId);
    this.publishEvent({
      type: 'convo.update',
      rev,
      convoId,
      conversation,
      deletedMessageIds: [messageId],
    });
  }

  private replayEvents({ rev = '0' }: ChatSyncRequest): ChatEventBatch {
    const events = this.events.filter((event) => event.rev > rev);
    const revs = events.map((event) => event.rev).sort();
    return { events, rev: revs.at(-1) ?? rev };
  }
}
