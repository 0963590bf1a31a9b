/** A phone's navigator sees to focus and to Back by itself. */
const ScreenFrame = ({children}) => children;

export default ScreenFrame;
