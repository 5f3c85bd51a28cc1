import { Caption, Card, Column, Heading, Notice, SettingsGrid } from '../../components';
import PalettePrints from './PalettePrints';

export default function CodePreview({ recipe, palette, changes }) {
  const byline = palette ? 'A palette. Its recipes are saved to Mine.' : recipe.maker && `By ${recipe.maker}`;
  return (
    <Card testID="code-preview">
      <Column gap={0}>
        <Heading>{(recipe ?? palette).name}</Heading>
        {byline ? <Caption>{byline}</Caption> : null}
      </Column>
      {changes.length > 0 && <Notice tone="warning" title="Outside the app’s range" text={changes.join(' ')} />}
      {palette ? <PalettePrints slots={palette.slots} /> : <SettingsGrid recipe={recipe} />}
    </Card>
  );
}
