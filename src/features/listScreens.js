// Loaded together: what two lazy parts share, the bundler moves into the launch.
export {FavouritesScreen} from './favourites';
export {LibraryScreen} from './library';
