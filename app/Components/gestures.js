// All that needs the gesture and animation libraries, which are a third of the app's code. Reach it only with
// `import()`, and keep it in one module: what two such modules share is loaded at launch.
export { default as DraggableFlatList } from 'react-native-draggable-flatlist';
export { SwipeToDelete } from './Campaigns/SwipeToDelete';
