import { Router } from 'express';

import { addPollTask } from '../../poller/poller.js';
import type { ApiModule } from '../../shared/api-module.js';
import { startChatJobs } from './chat.jobs.js';
import { addChatSocketHandlers, chatSocketSchemas } from './chat.socket.js';
import * as conversationController from './conversation/conversation.controller.js';
import { conversationPaths } from './conversation/conversation.openapi.js';
import * as groupController from './group/group.controller.js';
import { groupPaths } from './group/group.openapi.js';
import * as inviteController from './invite/invite.controller.js';
import { invitePaths } from './invite/invite.openapi.js';
import { initChatCursorModel } from './live/chat-cursor.model.js';
import { createChatPollTask, deleteChatCursor } from './live/chat-poller.service.js';
import { deleteSendAttempts } from './message/send-message.service.js';
import { initSentMessageModel } from './message/sent-message.model.js';

const router = Router();

router.get('/conversations', conversationController.listConversations);
router.post('/conversations', conversationController.openDirectChat);
router.get('/conversations/:convoId', conversationController.getConversation);
router.delete('/conversations/:convoId', conversationController.leaveConversation);
router.get('/conversations/:convoId/messages', conversationController.listMessages);
router.post('/conversations/:convoId/accept', conversationController.acceptRequest);
router.post('/conversations/:convoId/read', conversationController.markRead);
router.put('/conversations/:convoId/mute', conversationController.muteConversation);
router.delete('/conversations/:convoId/mute', conversationController.unmuteConversation);

router.post('/groups', groupController.createGroup);
router.patch('/groups/:convoId', groupController.renameGroup);
router.get('/groups/:convoId/members', groupController.listMembers);
router.post('/groups/:convoId/members', groupController.addMembers);
router.delete('/groups/:convoId/members/:did', groupController.removeMember);
router.post('/groups/:convoId/invite-link', groupController.createInviteLink);
router.delete('/groups/:convoId/invite-link', groupController.disableInviteLink);
router.get('/groups/:convoId/join-requests', groupController.listJoinRequests);
router.post('/groups/:convoId/join-requests/:did/approve', groupController.approveJoinRequest);
router.post('/groups/:convoId/join-requests/:did/reject', groupController.rejectJoinRequest);

router.get('/invites/:code', inviteController.getInvite);
router.put('/invites/:code/join-request', inviteController.joinGroup);
router.delete('/invites/:code/join-request', inviteController.withdrawJoinRequest);

export const chatModule: ApiModule = {
  router,
  paths: { ...conversationPaths, ...groupPaths, ...invitePaths },
  schemas: chatSocketSchemas,
  startJobs: startChatJobs,
  registerHandlers(app) {
    addChatSocketHandlers(app);
    addPollTask(app, createChatPollTask(app));
  },
  initModels(database) {
    initSentMessageModel(database);
    initChatCursorModel(database);
  },
  async deleteAccountData(accountDid) {
    await deleteSendAttempts(accountDid);
    await deleteChatCursor(accountDid);
  },
};
