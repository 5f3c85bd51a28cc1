import { useState } from 'react';
import { Linking } from 'react-native';
import { isWebAddress } from '../../../core/recipe';
import { Body, Button, Column, Icon, ListRow, Section, attempt } from '../../components';
import { colors } from '../../theme';

const SHORT_NOTE = { characters: 280, lines: 6 };
// "example.com" of "https://www.example.com/harbour"; what stands before an "@" is not the host.
const HOST = /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\]*)/i;

/** The owner's notes, and the link to where the recipe came from. */
export default function Notes({ recipe: { notes = '', sourceUrl = '' } }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLink = isWebAddress(sourceUrl);
  if (!notes && !hasLink) return null;
  const isLong = notes?.length > SHORT_NOTE.characters || notes?.split('\n').length > SHORT_NOTE.lines;
  return (
    <Column gap={4}>
      {notes ? (
        <Section title="Notes" gap={4} alignItems="flex-start">
          <Body userSelect="text" numberOfLines={isLong && !isExpanded ? SHORT_NOTE.lines : undefined}>
            {notes}
          </Body>
          {isLong && (
            <Button
              kind="plain"
              marginLeft={-12}
              label={isExpanded ? 'Show less' : 'Show all'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Section>
      ) : null}
      {hasLink && (
        <ListRow
          role="link"
          icon="link-outline"
          label={sourceUrl.match(HOST)[1]}
          detail="Source"
          trailing={<Icon name="open-outline" size={18} color={colors.caption} />}
          onPress={() => attempt(() => Linking.openURL(sourceUrl))}
        />
      )}
    </Column>
  );
}
