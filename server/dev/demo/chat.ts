import { addMilliseconds, MINUTE_MS } from '../../src/clock.js';
import type { Dependencies } from '../../src/dependencies.js';
import { sendMessage } from '../../src/modules/chat/service.js';
import { type DemoHandle, getDemoUserId } from './accounts.js';

export type DemoMessage = [author: DemoHandle, minutesAgo: number, body: string];

/** `messages` are oldest first, and their authors must be members of the chat. Idempotent. */
export async function seedDemoMessages(
  dependencies: Dependencies,
  chatId: string,
  messages: readonly DemoMessage[],
): Promise<void> {
  for (const [index, [author, minutesAgo, body]] of messages.entries()) {
    const sentAt = addMilliseconds(dependencies.clock.now(), -minutesAgo * MINUTE_MS);
    await sendMessage(
      { ...dependencies, clock: { now: () => sentAt } },
      await getDemoUserId(dependencies, author),
      {
        chatId,
        body,
        clientMessageId: `demo-${index}`,
      },
    );
  }
}
