import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {removeQuestion} from '../../Reducers/threadsSlice';
import {ROUTES} from '../../Services/routeNames';
import {Badge} from '../Common/Badge';
import {ChipGroup} from '../Common/Chip';
import {Text} from '../Common/Text';
import {MemberByline} from '../Members/MemberByline';
import {PostCard} from '../Members/PostCard';
import {PostMenu} from '../Members/PostMenu';

export function QuestionDetails({question}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {id, author, title, body, tags} = question;

  return (
    <PostCard>
      <MemberByline
        member={author}
        createdAt={question.createdAt}
        trailing={
          <PostMenu
            postType="question"
            postId={id}
            author={author}
            onEdit={() =>
              navigation.navigate(ROUTES.QUESTION_FORM, {
                question: {id, title, body, tags},
              })
            }
            onDelete={() => dispatch(removeQuestion(id))}
          />
        }
      />
      <Text variant="heading" role="heading" selectable>
        {title}
      </Text>
      {body !== '' && <Text selectable>{body}</Text>}
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map(tag => (
            <Badge key={tag} label={t(`questions.tags.${tag}`)} />
          ))}
        </ChipGroup>
      )}
    </PostCard>
  );
}
