import { PolicyScreen } from '../components/PolicyScreen';

// These statements describe the server's behaviour. Keep them in step with docs/privacy.md.
const SECTIONS = [
  {
    title: 'Linked to your account',
    facts: [
      {
        icon: 'user',
        title: 'Your details',
        text: 'Your email, name, photo and notification setting, and an identifier for each phone you use. Your password is stored only as a hash.',
      },
      {
        icon: 'bookmark',
        title: 'What you do here',
        text: "Your trips, waitlists, reviews, follows and notifications. For an Organizer: the company's storefront, activities, sessions, photos, announcements and replies to reviews.",
      },
      {
        icon: 'flag',
        title: 'Your reports and blocks',
        text: "Only Wildweek sees them. We don't tell anyone that you reported or blocked them.",
      },
      {
        icon: 'calendar',
        title: 'Your free days',
        text: 'Dates, activity types, a private note, and an area whose centre is rounded to about a kilometre. They are deleted once they have passed.',
      },
    ],
  },
  {
    title: 'What others see',
    facts: [
      {
        icon: 'eye',
        title: 'Your name and photo',
        text: 'On your reviews, and to the organizer of a trip you book. They never see your email.',
      },
      {
        icon: 'phone',
        title: 'A phone number or note',
        text: 'If you add one to a booking, only its Organizer sees it. They can export it with their guest list.',
      },
      {
        icon: 'bar-chart-2',
        title: 'Free days, only as a count',
        text: 'Organizers see how many people want an activity in an area and week, and only from three people up. They never see who.',
      },
    ],
  },
  {
    title: 'What we leave out',
    facts: [
      {
        icon: 'map-pin',
        title: 'Where you search',
        text: 'Our server answers an Explore search without storing or logging its position. The map comes from Mapbox, which receives the area you view.',
      },
      {
        icon: 'image',
        title: 'Hidden data in photos',
        text: 'Location and camera details are removed from every photo you upload.',
      },
    ],
  },
  {
    title: 'When you leave',
    facts: [
      {
        icon: 'trash-2',
        title: 'Delete your account in Settings',
        text: 'Your details, phone numbers, notes, waitlists, free days, follows, blocks, notifications, announcements and replies are erased at once, and your photos within an hour. Reviews, reports and past trips stay without your name. A company keeps its name and activities on past trips.',
      },
    ],
  },
];

export function PrivacyScreen() {
  return (
    <PolicyScreen
      title="Privacy"
      headline="No ads. No tracking."
      summary="This is what Wildweek keeps about you, and who can see it."
      sections={SECTIONS}
    />
  );
}
