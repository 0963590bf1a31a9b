import {useState} from 'react';
import {useAttempts} from '../../store/attemptsStore';
import {useStreak} from '../../store/streakStore';
import {markSlots, placeChip, returnChip, scramble} from './practiceRules';

const freshBoard = tokens => ({
  bank: scramble(tokens),
  slots: tokens.map(() => null),
  // `building`, `wrong`, `correct` or `revealed`.
  phase: 'building',
  marks: [],
});

export const useBoard = (phraseId, {lang, tokens}) => {
  const [board, setBoard] = useState(() => freshBoard(tokens));

  // A slot keeps its mark while its word stays, so the rest can be put right.
  const move = rule => tokenIndex =>
    setBoard(before => {
      const slots = rule(before.slots, tokenIndex);
      const marks = before.marks.map((mark, slot) =>
        slots[slot] === before.slots[slot] ? mark : undefined,
      );
      return {...before, slots, marks, phase: 'building'};
    });

  const check = () => {
    const marks = markSlots(tokens, board.slots);
    const correct = marks.every(Boolean);
    const placedOrder = board.slots;
    useAttempts.getState().record({phraseId, lang, correct, placedOrder});
    useStreak.getState().countToday();
    setBoard({...board, marks, phase: correct ? 'correct' : 'wrong'});
  };

  const reveal = () => {
    const slots = tokens.map((_, index) => index);
    setBoard({...board, slots, marks: [], phase: 'revealed'});
  };

  return {
    ...board,
    isOver: board.phase === 'correct' || board.phase === 'revealed',
    canCheck: board.phase === 'building' && !board.slots.includes(null),
    place: move(placeChip),
    takeBack: move(returnChip),
    check,
    reveal,
    restart: () => setBoard(freshBoard(tokens)),
  };
};
