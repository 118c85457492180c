import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../../theme';
import { Bird, Pine, Ridges, Trail } from './shapes';

function FjordScene() {
  return (
    <>
      <Circle cx={196} cy={236} r={64} fill={colors.accent} />
      <Bird x={112} y={160} />
      <Bird x={138} y={178} scale={0.7} />
      <Path
        d="M0 236 44 190 92 248 128 232 196 300 246 244 272 258 326 164 390 246V340H0Z"
        fill={colors.ridgeFar}
      />
      <Path d="M326 164 353 199 337 193 328 210 317 194 304 202Z" fill={colors.surface} />
      <Path d="M0 338H390V520H0Z" fill={colors.water} />
      <Path d="M0 252 38 274 70 262 122 310 172 340H0Z" fill={colors.ridgeMiddle} />
      <Path d="M390 262 352 284 318 272 262 318 222 340H390Z" fill={colors.ridgeMiddle} />
      <Path d="M0 306C40 308 66 346 124 372 84 384 40 386 0 386Z" fill={colors.ridgeNear} />
      <Path d="M390 316C350 322 330 352 284 366 320 378 356 380 390 380Z" fill={colors.ridgeNear} />
      <Path
        d="M172 352H222M182 364H212M190 376H204"
        stroke={colors.accent}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M132 440H176M196 440H262M104 412H126"
        stroke={colors.surface}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <G fill={colors.surfaceInverse}>
        <Circle cx={203} cy={392} r={6} />
        <Path d="M193 420 196 404Q202 396 209 404L211 420Z" />
        <Path d="M140 416Q202 423 266 414 248 431 202 431 158 431 140 416Z" />
      </G>
      <Path d="M184 392 230 430" stroke={colors.ridgeNear} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="M178 387 186 394M226 427 235 434"
        stroke={colors.ridgeNear}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M0 424C60 420 100 466 190 468 280 470 330 432 390 428V520H0Z"
        fill={colors.surfaceInverse}
      />
      <Pine x={30} y={428} height={92} />
      <Pine x={70} y={440} height={58} />
      <Pine x={358} y={434} height={76} />
    </>
  );
}

function TrailScene() {
  return (
    <>
      <Circle cx={272} cy={190} r={62} fill={colors.accent} />
      <Ridges
        far="M0 274 58 208 88 234 150 144 202 218 228 198 288 270 332 222 390 274V520H0Z"
        snow="M150 144 180 187 162 179 152 198 140 180 119 189Z"
        middle="M0 312 48 278 118 328 192 256 268 322 320 292 390 336V520H0Z"
        near="M0 378C70 340 130 338 200 364 270 390 330 388 390 356V520H0Z"
        ground="M0 432C90 406 170 408 250 430 310 446 350 440 390 426V520H0Z"
      />
      <Pine x={36} y={422} height={88} />
      <Pine x={76} y={416} height={54} />
      <Pine x={318} y={436} height={54} />
      <Pine x={352} y={432} height={82} />
      <Trail d="M184 372C150 394 176 408 204 422 240 444 180 462 146 490" />
    </>
  );
}

function CampScene() {
  return (
    <>
      <Circle cx={104} cy={218} r={60} fill={colors.accent} />
      <Bird x={206} y={160} scale={0.8} />
      <Ridges
        far="M0 262 40 232 104 276 170 214 200 238 276 140 336 226 358 210 390 244V520H0Z"
        snow="M276 140 309 187 290 179 279 200 264 180 241 185Z"
        middle="M0 318 70 280 146 326 222 282 296 322 346 290 390 312V520H0Z"
        near="M0 352C70 372 130 372 200 354 270 336 330 342 390 366V520H0Z"
        ground="M0 428C80 440 130 416 220 416 300 416 340 432 390 424V520H0Z"
      />
      <Path d="M204 352H258L302 430H246Z" fill={colors.accentMuted} />
      <Path d="M204 352 248 430H158Z" fill={colors.accent} />
      <Path d="M204 380 220 430H188Z" fill={colors.surfaceInverse} />
      <Path
        d="M116 404C130 418 134 426 130 434 126 443 108 443 104 434 100 426 106 422 108 416L113 421Z"
        fill={colors.accent}
      />
      <Path
        d="M101 452 133 445M101 445 133 452"
        stroke={colors.ridgeMiddle}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Pine x={28} y={432} height={100} />
      <Pine x={66} y={432} height={60} />
      <Pine x={330} y={426} height={62} />
      <Pine x={366} y={428} height={94} />
    </>
  );
}

const SCENES = { fjord: FjordScene, trail: TrailScene, camp: CampScene };

/**
 * A full-width landscape that fills its parent. The top is empty sky and the bottom is dark ground,
 * so a header and a rounded panel can overlap it. A short parent crops the sky.
 *
 * @param {{ name: keyof typeof SCENES, style?: import('react-native').ViewStyle }} props
 */
export function OnboardingScene({ name, style }) {
  const Scene = SCENES[name];
  return (
    <View aria-hidden style={[styles.sky, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 500"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.accentMuted },
});
