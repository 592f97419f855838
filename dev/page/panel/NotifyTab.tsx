import { type ReactElement, useState } from 'react';
import { useSimulator } from '../hooks';
import { Action, Group, Input, Row, Select } from './fields';
import { useAppChoice } from './useAppChoice';

export function NotifyTab(): ReactElement {
  const { phone } = useSimulator();
  const sender = useAppChoice();
  const [title, setTitle] = useState('Alex');
  const [text, setText] = useState('sent you a photo');
  const message = { packageName: sender.value, title, text };

  /** As chat apps do: a group summary, and one notification that repeats its earlier lines. */
  function sendChatLine(): Promise<unknown> {
    const { packageName } = message;
    const chat = phone.inspect
      .notifications()
      .find(
        (shown) => shown.packageName === packageName && shown.title === title && shown.groupKey,
      );
    const messages = [
      ...(chat?.messages ?? []),
      { sender: title, text, sentAtMs: phone.inspect.wallMs() },
    ];
    return phone.shade.notifyAll([
      { packageName, key: 'chats', groupKey: 'chats', isGroupSummary: true, text: 'New messages' },
      { ...message, key: `chat:${title}`, groupKey: 'chats', category: 'msg', messages },
    ]);
  }

  return (
    <>
      <Group title="A notification" hint="Tap the phone’s status bar to see the shade.">
        <Select label="From" {...sender} />
        <Row>
          <Input label="Title" value={title} onChange={setTitle} />
          <Input label="Text" value={text} onChange={setText} />
        </Row>
        <Row>
          <Action label="Post" run={() => phone.notify(message)} />
          <Action label="Post as a chat line" run={sendChatLine} />
          <Action label="Post as ongoing" run={() => phone.notify({ ...message, ongoing: true })} />
          <Action
            label="Post a login code"
            run={() => phone.notify({ ...message, text: 'Your code is 482913', redacted: true })}
          />
          <Action
            label="Post a hundred"
            run={() =>
              phone.shade.notifyAll(
                Array.from({ length: 100 }, (_, index) => ({
                  ...message,
                  text: `${text} (${index + 1})`,
                })),
              )
            }
          />
        </Row>
      </Group>
      <Group title="Interruptions">
        <Row>
          <Action label="Ring" run={() => phone.shade.ringCall('Mum')} />
          <Action label="Miss the call" run={() => phone.shade.endCall({ missed: true })} />
          <Action label="Sound the alarm clock" run={() => phone.system.raiseWindow('alarm')} />
        </Row>
      </Group>
    </>
  );
}
