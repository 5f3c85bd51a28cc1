import { Body, Button, Caption, Column, Grow, Icon, Row, Screen, Title, attempt } from '../../components';
import { setPreference } from '../../stores/preferences';
import { colors } from '../../theme';
import PrintFan from './PrintFan';

const PROMISES = [
  { icon: 'bluetooth-outline', title: 'No menus to type in', text: 'Pair once, then send one recipe or all seven.' },
  { icon: 'checkmark-done-outline', title: 'Checked every time', text: 'Each slot is read back from the camera.' },
  { icon: 'arrow-undo-outline', title: 'Easy to undo', text: 'What a send replaces is saved first.' },
];

export default function OnboardingScreen({ navigation }) {
  function leave(...pages) {
    attempt(() => setPreference('onboarded', true));
    navigation.reset({ index: pages.length, routes: [{ name: 'Tabs' }, ...pages] });
  }
  const footer = (
    <>
      <Button kind="primary" label="Pair a camera" onPress={() => leave({ name: 'Pair' })} />
      <Button kind="plain" label="Skip" onPress={() => leave()} />
    </>
  );
  return (
    <Screen back={false} heading={false} footer={footer}>
      <Column flexGrow={1} justifyContent="center" gap={24} width="100%" maxWidth={420} alignSelf="center">
        <PrintFan />
        <Title textAlign="center">Film recipes, straight into your Fujifilm</Title>
        <Column paddingHorizontal={8}>
          {PROMISES.map(({ icon, title, text }) => (
            <Row key={title} gap={14}>
              <Icon name={icon} color={colors.accent} />
              <Grow>
                <Body>{title}</Body>
                <Caption>{text}</Caption>
              </Grow>
            </Row>
          ))}
        </Column>
      </Column>
    </Screen>
  );
}
