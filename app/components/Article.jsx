import Screen from './Screen';
import Section from './Section';
import { Body } from './Type.styles';

/** A page of reading. `sections` maps each heading to its paragraphs. */
export default function Article({ title, sections }) {
  return (
    <Screen title={title}>
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Body key={paragraph}>{paragraph}</Body>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
