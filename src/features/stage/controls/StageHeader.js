import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Heading from '../../../components/Heading';
import {listingOf} from '../../../data/catalogue';
import {useTranslator} from '../../../hooks/useTranslator';
import {inLanguage} from '../../../strings/translator';
import {HEADER_HEIGHT} from '../controlSizes';
import EmptySpace from '../EmptySpace';
import FavouriteStar from './FavouriteStar';
import GlossSwitch from './GlossSwitch';
import StreakBadge from './StreakBadge';

// Two lines of text fill the header at this scale.
const MAX_SCALE = 1.15;

const StageHeader = ({phraseId, isCasual, proTile}) => {
  const t = useTranslator();
  const {theme, orderInTheme} = listingOf(proTile?.skippedIds[0] ?? phraseId);
  const place = `${orderInTheme + 1} / ${theme.phraseIds.length}`;
  return (
    <EmptySpace style={styles.header}>
      <View style={styles.title}>
        <Heading size={17} numberOfLines={1} maxFontSizeMultiplier={MAX_SCALE}>
          {inLanguage(theme.names, t.lang)}
        </Heading>
        {!proTile && (
          <AppText
            testID="place-in-theme"
            size={12}
            tone="quiet"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SCALE}>
            {isCasual ? `${place} · ${t('stage.casual')}` : place}
          </AppText>
        )}
      </View>
      <StreakBadge />
      {!proTile && <GlossSwitch />}
      {!proTile && <FavouriteStar phraseId={phraseId} />}
    </EmptySpace>
  );
};

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: 6,
  },
  title: {flex: 1},
});

export default StageHeader;
