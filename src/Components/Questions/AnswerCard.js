import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectProfile} from '../../Reducers/profileSlice';
import {removeAnswer, setVote} from '../../Reducers/threadsSlice';
import {ROUTES} from '../../Services/routeNames';
import {Badge} from '../Common/Badge';
import {Chip} from '../Common/Chip';
import {Text} from '../Common/Text';
import {MemberByline} from '../Members/MemberByline';
import {PostCard} from '../Members/PostCard';
import {PostMenu} from '../Members/PostMenu';

export function AnswerCard({answer, questionTitle}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {id, questionId, author, body, votes, hasVoted} = answer;
  const isOwn = useSelector(selectProfile)?.id === author.id;
  const votesLabel = t('questions.votes', {count: votes});
  const toggleVote = () =>
    requireSignIn(
      () => dispatch(setVote({questionId, answerId: id, hasVoted: !hasVoted})),
      {title: t('questions.signInToVote')},
    );

  return (
    <PostCard>
      <MemberByline
        member={author}
        createdAt={answer.createdAt}
        trailing={
          <PostMenu
            postType="answer"
            postId={id}
            author={author}
            onEdit={() =>
              navigation.navigate(ROUTES.ANSWER_FORM, {
                questionId,
                questionTitle,
                answer: {id, body},
              })
            }
            onDelete={() => dispatch(removeAnswer({questionId, answerId: id}))}
          />
        }
      />
      <Text selectable>{body}</Text>
      {isOwn ? (
        <Badge icon="arrow-up" label={votesLabel} style={styles.votes} />
      ) : (
        <Chip
          icon="arrow-up"
          iconColor="primary"
          label={votes > 0 ? String(votes) : t('questions.upvote')}
          aria-label={t('questions.upvoteLabel', {
            name: author.displayName,
            votes: votesLabel,
          })}
          isSelected={hasVoted}
          onPress={toggleVote}
          style={styles.votes}
        />
      )}
    </PostCard>
  );
}

const styles = StyleSheet.create({votes: {alignSelf: 'flex-start'}});
