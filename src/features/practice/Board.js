import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Sentence from '../../components/Sentence';
import StatusLine from '../../components/StatusLine';
import {useTranslator} from '../../hooks/useTranslator';
import EmptySlot from './EmptySlot';
import {useBoard} from './useBoard';
import WordChip from './WordChip';

const TONES = {correct: 'right', wrong: 'wrong'};

const Board = ({phraseId, row, style, onLeave}) => {
  const t = useTranslator();
  const board = useBoard(phraseId, row);
  const {phase, slots, isOver} = board;
  const chip = tokenIndex => ({token: row.tokens[tokenIndex], lang: row.lang});
  // The slots start with the room that the same words take in the bank, and any
  // that is spare, so the bank stays put as they fill.
  const [bankHeight, setBankHeight] = useState(0);

  return (
    <Card style={style}>
      <View style={[styles.words, styles.slots, {minHeight: bankHeight}]}>
        {slots.map((placed, slot) =>
          placed === null ? (
            <EmptySlot key={slot} slot={slot} row={row} />
          ) : (
            <WordChip
              key={slot}
              testID={`slot-${slot}`}
              {...chip(placed)}
              mark={board.marks[slot]}
              onPress={isOver ? undefined : () => board.takeBack(placed)}
            />
          ),
        )}
      </View>
      <StatusLine size={14} tone={TONES[phase] ?? 'quiet'}>
        {t(`practice.${phase === 'building' ? 'instruction' : phase}`)}
      </StatusLine>
      {isOver ? (
        <Sentence row={row} />
      ) : (
        <View
          style={styles.words}
          onLayout={event => setBankHeight(event.nativeEvent.layout.height)}>
          {board.bank.map(tokenIndex => (
            <WordChip
              key={tokenIndex}
              testID={`bank-${tokenIndex}`}
              {...chip(tokenIndex)}
              isTaken={slots.includes(tokenIndex)}
              onPress={() => board.place(tokenIndex)}
            />
          ))}
        </View>
      )}
      {isOver ? (
        <ButtonRow key="over">
          <Button
            fill="tile"
            label={t('common.retry')}
            onPress={board.restart}
          />
          <Button
            testID="leave-practice"
            label={t('common.backToStage')}
            onPress={onLeave}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            testID="reveal"
            fill="tile"
            label={t('practice.reveal')}
            onPress={board.reveal}
          />
          <Button
            testID="check"
            label={t('practice.check')}
            disabled={!board.canCheck}
            onPress={board.check}
          />
        </ButtonRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  slots: {flexGrow: 1, alignContent: 'flex-start'},
});

export default Board;
