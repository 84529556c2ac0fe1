import { useIsFocused } from '@react-navigation/native';
import { IsInFrontContext } from '../components/Notices.js';

/** Tells a route's components whether it is in front, since those behind stay mounted. @param {{children: import('react').ReactNode}} props */
export const RouteFrame = ({ children }) => (
  <IsInFrontContext value={useIsFocused()}>{children}</IsInFrontContext>
);
