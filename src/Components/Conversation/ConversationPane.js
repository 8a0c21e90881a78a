import {ScrollView, StyleSheet, View} from 'react-native';

import {useSpeakerText} from '../../Hooks/useSpeakerText';
import {describeConversation} from '../../Services/Language/conversationText';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Chip, ChipRow} from '../Common/Chip';
import {Text} from '../Common/Text';
import {PaneControls} from './PaneControls';

const MAX_LARGE_LENGTH = 40;
const NEAR_COLORS = {
  caption: 'primary',
  text: 'textPrimary',
  detail: 'textSecondary',
  warning: 'accentText',
};
const FAR_COLORS = {
  caption: 'onHeaderMuted',
  text: 'onHeader',
  detail: 'onHeaderMuted',
  warning: 'onHeader',
};

/** One speaker's half of the screen. `children` follow the text. */
export function ConversationPane({
  conversation,
  language,
  isFar = false,
  style,
  children,
}) {
  const t = useSpeakerText(language);
  const {caption, text, detail, warning} = describeConversation(
    conversation,
    language,
    t,
  );
  const textColors = isFar ? FAR_COLORS : NEAR_COLORS;
  const replies = conversation.listReplies(language);

  return (
    <View testID={`pane-${language}`} style={[styles.pane, style]}>
      <ScrollView contentContainerStyle={styles.texts}>
        {Boolean(caption) && (
          <Text variant="label" color={textColors.caption}>
            {caption}
          </Text>
        )}
        <Text
          variant={
            text.length > MAX_LARGE_LENGTH || !caption ? 'heading' : 'title'
          }
          color={textColors.text}
          aria-live="polite">
          {text}
        </Text>
        {Boolean(detail) && <Text color={textColors.detail}>{detail}</Text>}
        {Boolean(warning) && (
          <Text role="alert" variant="label" color={textColors.warning}>
            {warning}
          </Text>
        )}
        {children}
      </ScrollView>
      <ChipRow key={replies[0]?.sourceText}>
        {replies.map(reply => (
          <Chip
            key={`${reply.sourceText}:${reply.text}`}
            label={reply.sourceText}
            onPress={() => conversation.sendReply(reply)}
          />
        ))}
      </ChipRow>
      <PaneControls
        conversation={conversation}
        language={language}
        isFar={isFar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, gap: SPACING.md, paddingTop: SPACING.xxxl},
  texts: {gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN},
});
