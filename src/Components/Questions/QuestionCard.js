import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {formatInlineNoun} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {RADII, SPACING} from '../../Theme/layout';
import {Badge} from '../Common/Badge';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {MemberByline} from '../Members/MemberByline';
import {PostCard} from '../Members/PostCard';

function TopAnswer({answer: {author, body}}) {
  const {colors} = useTheme();
  const {t, language} = useLocale();

  return (
    <View style={[styles.topAnswer, {backgroundColor: colors.background}]}>
      <View style={styles.row}>
        <Icon name="checkmark-circle" size={14} color="success" />
        <Text variant="micro" color="success" style={styles.credit}>
          {t('questions.topAnswer', {
            name: author.displayName,
            role: formatInlineNoun(t(`roles.${author.role}`), language),
          })}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={3}>
        {body}
      </Text>
    </View>
  );
}

export function QuestionCard({question}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {id, author, title, tags, answerCount, topAnswer} = question;
  const isNarrow = useIsNarrowScreen();
  const tagBadge = tags.length > 0 && (
    <Badge label={t(`questions.tags.${tags[0]}`)} />
  );

  return (
    <PostCard>
      <MemberByline
        member={author}
        createdAt={question.createdAt}
        trailing={!isNarrow && tagBadge}
      />
      <Touchable
        onPress={() => navigation.navigate(ROUTES.QUESTION, {questionId: id})}
        style={styles.summary}>
        <Text variant="subheading">{title}</Text>
        {topAnswer && <TopAnswer answer={topAnswer} />}
        <View style={styles.counts}>
          {topAnswer?.votes > 0 && (
            <View style={styles.row}>
              <Icon name="arrow-up" size={16} color="primary" />
              <Text
                variant="label"
                color="primary"
                aria-label={t('questions.votes', {count: topAnswer.votes})}>
                {topAnswer.votes}
              </Text>
            </View>
          )}
          <View style={styles.row}>
            <Icon name="chatbubble-outline" size={16} color="textSecondary" />
            <Text variant="label" color="textSecondary">
              {answerCount > 0
                ? t('questions.answers', {count: answerCount})
                : t('questions.noAnswers')}
            </Text>
          </View>
          {isNarrow && tagBadge}
        </View>
      </Touchable>
    </PostCard>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 10},
  topAnswer: {gap: 2, padding: SPACING.md, borderRadius: RADII.thumbnail},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  credit: {flex: 1},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
});
