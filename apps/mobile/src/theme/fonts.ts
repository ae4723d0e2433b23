import Ionicons from '@expo/vector-icons/Ionicons';
import extraBold from 'pretendard-std/dist/public/static/PretendardStd-ExtraBold.otf';
import medium from 'pretendard-std/dist/public/static/PretendardStd-Medium.otf';
import semiBold from 'pretendard-std/dist/public/static/PretendardStd-SemiBold.otf';
import { fontFamilies } from './tokens';

export const fontAssets = {
  ...Ionicons.font,
  [fontFamilies.medium]: medium,
  [fontFamilies.semiBold]: semiBold,
  [fontFamilies.extraBold]: extraBold,
};
