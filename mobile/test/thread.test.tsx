import { chatApi } from '@intro-network/contracts/chat';
import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { callApi } from '@core/api/http';
import { ChatSource } from '@core/chat/chatSource';
import { createEmitterChat } from '@core/chat/emitterChat';

import { launch, world } from './support/launch';

it('sends, retries, hears and opens links through the in-process chat', async () => {
  const { me, rightToLeft: other } = world;
  const chat = createEmitterChat(me.id);
  const wrapper = ({ children }) => <ChatSource value={chat}>{children}</ChatSource>;
  await launch(me, `/messages/${other.id}`, { wrapper });
  await screen.findByText(/Say hello/);
  const { id: conversationId, other: card } = await callApi(chatApi.read, {
    params: { id: other.id },
  });

  chat.setUp(false);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Shall we meet?');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  const retry = await screen.findByRole('button', { name: 'Retry' });
  chat.setUp(true);
  fireEvent.press(retry);
  await screen.findByLabelText(/^You: Shall we meet\? \d\d:\d\d$/);
  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());

  chat.hear(other.id, { conversationId, text: 'Book at example.org/slots or ftp://example.org' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(await screen.findByText('example.org/slots'));
  expect(openURL).toHaveBeenCalledWith('https://example.org/slots');
  expect(screen.queryByText('ftp://example.org')).toBeNull();
  expect(screen.getAllByTestId('bubble')).toHaveLength(2);
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words),
  ).toEqual([
    'Not sent',
    `\u2068${card.name}\u2069: Book at example.org/slots or ftp://example.org`,
  ]);
});
