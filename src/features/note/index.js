export {default as NoteScreen} from './NoteScreen';
