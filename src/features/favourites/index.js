export {default as FavouritesScreen} from './FavouritesScreen';
