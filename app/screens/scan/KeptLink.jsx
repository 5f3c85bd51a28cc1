import { Linking } from 'react-native';
import { Button, Notice, attempt } from '../../components';
import { keepLink, useInbox } from '../../stores/inbox';

// "example.com" of "https://www.example.com/harbour"
const HOST = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i;

/** A link that came alone, and becomes the source of what is read next. */
export default function KeptLink() {
  const link = useInbox((inbox) => inbox.link);
  if (!link) return null;
  return (
    <Notice
      title="Link kept as the source"
      text={`The app fetches no other site. Copy the text of the page on ${HOST.exec(link)[1]}, and paste it here.`}
    >
      <Button icon="open-outline" label="Open page" onPress={() => attempt(() => Linking.openURL(link))} />
      <Button kind="plain" label="Remove" onPress={() => keepLink(null)} />
    </Notice>
  );
}
