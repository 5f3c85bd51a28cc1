import { useIsFocused, useNavigation } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';
import IconButton from './IconButton';
import { Grow } from './Layout.styles';
import { Bar, Content, Footer, Ground, Page } from './Screen.styles';
import Scroller from './Scroller';
import { ToastDock } from './Toasts';
import { Title } from './Type.styles';

const FILL = { flex: 1 };
const SCROLL_CONTENT = { flexGrow: 1 };

/**
 * The frame of every screen: title bar, safe areas, keyboard room and a fixed footer for the main action.
 * With `scroll={false}` the children fill the page, for a list that scrolls by itself.
 * A `wide` screen uses all of a wide window. A `pane` stands beside another screen, which shows the messages.
 */
export default function Screen({
  title,
  heading,
  actions,
  footer,
  back = true,
  scroll = true,
  wide = false,
  pane = false,
  scrollRef,
  children,
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
  return (
    <Ground paddingTop={insets.top} paddingBottom={isTab ? 0 : insets.bottom}>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <Page role={pane ? 'complementary' : 'main'} wide={wide}>
          <Bar>
            {!isTab && back && <IconButton label="Back" icon="chevron-back" onPress={goBack} />}
            <Grow paddingLeft={isTab ? space.md : 0}>
              {heading ?? (
                <Title fontSize={isTab ? 26 : 18} maxFontSizeMultiplier={isTab ? 1 : 1.4} numberOfLines={1}>
                  {title}
                </Title>
              )}
            </Grow>
            {actions}
          </Bar>
          {scroll ? (
            <Scroller ref={scrollRef} contentContainerStyle={SCROLL_CONTENT} tabIndex={0}>
              <Content>{children}</Content>
            </Scroller>
          ) : (
            <Grow>{children}</Grow>
          )}
          <ToastDock active={isFocused && !pane} />
          {footer ? <Footer>{footer}</Footer> : null}
        </Page>
      </KeyboardAvoidingView>
    </Ground>
  );
}
