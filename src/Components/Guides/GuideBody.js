import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, Text as NativeText, View} from 'react-native';
import {Renderer, useMarkdown} from 'react-native-marked';
import {useHandoff} from '../../Hooks/useHandoff';
import {useTheme} from '../../Hooks/useTheme';
import {ROUTES} from '../../Services/routeNames';
import {RADII, SPACING} from '../../Theme/layout';
import {TEXT_VARIANTS} from '../../Theme/typography';
import {Text} from '../Common/Text';

const PLACE_SCHEME = 'place:';

function GuideLink({href, style, children}) {
  const navigation = useNavigation();
  const {openUrl} = useHandoff();

  function handlePress() {
    if (href.startsWith(PLACE_SCHEME)) {
      navigation.navigate(ROUTES.PLACE_DETAIL, {
        placeId: href.slice(PLACE_SCHEME.length),
      });
    } else {
      openUrl(href);
    }
  }

  return (
    <NativeText role="link" onPress={handlePress} style={style}>
      {children}
    </NativeText>
  );
}

class GuideRenderer extends Renderer {
  heading(children) {
    return (
      <Text
        key={this.getKey()}
        variant="heading"
        role="heading"
        style={styles.heading}>
        {children}
      </Text>
    );
  }

  link(children, href, style) {
    return (
      <GuideLink key={this.getKey()} href={href} style={style}>
        {children}
      </GuideLink>
    );
  }
}

function buildMarkdownStyles(colors, language) {
  const script = language === 'th' ? 'thai' : 'latin';
  const body = TEXT_VARIANTS.body[script];
  const text = {
    ...body,
    lineHeight: body.lineHeight + 2,
    color: colors.textPrimary,
  };
  // Each weight is its own font file, so the library's bold and italic are switched off.
  const strong = {
    ...text,
    fontFamily: TEXT_VARIANTS.label[script].fontFamily,
    fontWeight: 'normal',
    fontStyle: 'normal',
  };
  return {
    text,
    strong,
    li: {...text, marginBottom: SPACING.xs},
    link: {...strong, color: colors.primary, textDecorationLine: 'underline'},
    paragraph: styles.paragraph,
    blockquote: {...styles.blockquote, backgroundColor: colors.accentSubtle},
  };
}

export function GuideBody({guide}) {
  const {colors} = useTheme();
  const options = useMemo(
    () => ({
      // On Android, selectable text swallows taps on the links inside it.
      renderer: new GuideRenderer({selectable: false}),
      styles: buildMarkdownStyles(colors, guide.language),
    }),
    [colors, guide.language],
  );

  return <View style={styles.body}>{useMarkdown(guide.body, options)}</View>;
}

const styles = StyleSheet.create({
  body: {gap: SPACING.sm},
  heading: {marginTop: SPACING.md},
  paragraph: {paddingVertical: 0},
  blockquote: {
    opacity: 1,
    borderLeftWidth: 0,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
});
