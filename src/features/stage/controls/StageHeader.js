import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Heading from '../../../components/Heading';
import {listingOf} from '../../../data/catalogue';
import {inLanguage} from '../../../strings/translator';
import {useTranslator} from '../../../hooks/useTranslator';
import EmptySpace from '../EmptySpace';
import {HEADER_HEIGHT, MAX_CONTROL_SCALE} from '../controlSizes';
import FavouriteStar from './FavouriteStar';
import GlossSwitch from './GlossSwitch';
import StreakBadge from './StreakBadge';

const StageHeader = ({phraseId, proTile}) => {
  const t = useTranslator();
  const {theme, orderInTheme} = listingOf(proTile?.skippedIds[0] ?? phraseId);
  return (
    <EmptySpace style={styles.header}>
      <View style={styles.title}>
        <Heading maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
          {inLanguage(theme.names, t.lang)}
        </Heading>
        {!proTile && (
          <AppText
            testID="place-in-theme"
            size={14}
            tone="quiet"
            maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
            {`${orderInTheme + 1} / ${theme.phraseIds.length}`}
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
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 10,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});

export default StageHeader;
