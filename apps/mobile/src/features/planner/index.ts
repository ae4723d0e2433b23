export { loadPlannerForm, openPlanner } from './model/plannerStore';
export { PlannerScreen } from './screen/PlannerScreen';
