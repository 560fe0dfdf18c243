import { ToolsHomeScreen } from './ToolsHomeScreen';

export const toolRoutes = {
  ToolsHome: () => ToolsHomeScreen,
};
