export { Tip } from './components/Tip';
export { useExpertNotice } from './hooks/useExpertNotice';
