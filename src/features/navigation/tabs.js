/** Each role's tabs in order. `name` is the route, and `icon` is a Feather icon. */
export const TABS_BY_ROLE = {
  adventurer: [
    { name: 'explore', title: 'Explore', icon: 'compass' },
    { name: 'calendar', title: 'Calendar', icon: 'calendar' },
    { name: 'notifications', title: 'Notifications', icon: 'bell' },
    { name: 'profile', title: 'Profile', icon: 'user' },
  ],
  organizer: [
    { name: 'dashboard', title: 'Dashboard', icon: 'grid' },
    { name: 'schedule', title: 'Calendar', icon: 'calendar' },
    { name: 'demand', title: 'Demand', icon: 'trending-up' },
    { name: 'company', title: 'Company', icon: 'briefcase' },
  ],
};
