import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { ActivityPhoto } from './ActivityPhoto';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

/** An activity's photos as a HeroScreen's hero. A tap opens them full screen. */
export function ActivityGallery({ activity: { photos, type } }) {
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (photos.length === 0) return <ActivityPhoto type={type} style={StyleSheet.absoluteFill} />;

  const pagerProps = { photos, index: Math.min(index, photos.length - 1), onIndexChange: setIndex };
  const renderPhoto = (photo, label) => (
    <Touchable
      aria-label={label}
      onPress={() => setIsViewerOpen(true)}
      style={StyleSheet.absoluteFill}
    >
      <ActivityPhoto isFullSize photo={photo} type={type} style={StyleSheet.absoluteFill} />
    </Touchable>
  );

  return (
    <>
      <PhotoPager
        renderPhoto={renderPhoto}
        counterOffset={radii.sheet + spacing.md}
        {...pagerProps}
      />
      {isViewerOpen && <PhotoViewer onClose={() => setIsViewerOpen(false)} {...pagerProps} />}
    </>
  );
}
