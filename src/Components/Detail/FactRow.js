import {useHandoff} from '../../Hooks/useHandoff';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {Icon} from '../Common/Icon';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';
import {describeSource} from './SourceLink';

/** A row of a detail screen. With `source`, it shows the fact's date and opens its page. */
export function FactRow({icon, source, ...rowProps}) {
  const locale = useLocale();
  const {openUrl} = useHandoff();
  // With large text, a host name needs the icon's width.
  const hasIcon = !useIsLargeText();
  const sourceProps = source && {
    role: 'link',
    subtitle: describeSource(source, locale),
    trailing: <Icon name="open-outline" size={16} color="textSecondary" />,
    onPress: () => openUrl(source.url),
  };

  return (
    <ListRow
      leading={hasIcon && <IconTile icon={icon} />}
      {...sourceProps}
      {...rowProps}
    />
  );
}
