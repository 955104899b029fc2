// Deterministic test sounds. They model a spectrum and an envelope, and are not recordings.

export const SAMPLE_RATE = 48_000;
export const SOUND_SECONDS = 10;

function createWhiteNoise(): () => number {
  let state = 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2 ** 30 - 1;
  };
}

/** Returns a two-pole band-pass filter. Both parameters are in hertz. */
function createResonator(frequency: number, bandwidth: number): (sample: number) => number {
  const radius = Math.exp((-Math.PI * bandwidth) / SAMPLE_RATE);
  const feedback = 2 * radius * Math.cos((2 * Math.PI * frequency) / SAMPLE_RATE);
  let [previous, secondPrevious] = [0, 0];
  return sample => {
    const output = (1 - radius) * sample + feedback * previous - radius ** 2 * secondPrevious;
    [previous, secondPrevious] = [output, previous];
    return output;
  };
}

/** Renders `getSample` and scales the result to an RMS level of `levelDbfs`. */
function renderSound(levelDbfs: number, getSample: (seconds: number) => number): number[] {
  const samples = Array.from({ length: SOUND_SECONDS * SAMPLE_RATE }, (_, index) =>
    getSample(index / SAMPLE_RATE),
  );
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  return samples.map(sample => (sample / rms) * 10 ** (levelDbfs / 20));
}

/** About six irregular keystrokes a second, each a press and a quieter release. */
export function synthesizeTyping(): number[] {
  const getNoise = createWhiteNoise();
  const filterClick = createResonator(3200, 2500);
  const filterCase = createResonator(450, 300);
  const getEnvelope = (age: number): number => (age < 0 ? 0 : Math.exp(-age / 0.008));
  let [pressTime, nextPressTime] = [0, 0];
  return renderSound(-36, seconds => {
    if (seconds >= nextPressTime) {
      [pressTime, nextPressTime] = [seconds, seconds + 0.17 + 0.06 * getNoise()];
    }
    const age = seconds - pressTime;
    const excitation = getNoise() * (getEnvelope(age) + 0.4 * getEnvelope(age - 0.07) + 0.005);
    return filterClick(excitation) + 0.3 * filterCase(excitation);
  });
}

/** A fan: broadband air noise and a 120 Hz motor hum with two harmonics. */
export function synthesizeFan(): number[] {
  const getNoise = createWhiteNoise();
  const filterAir = createResonator(400, 1500);
  return renderSound(-36, seconds => {
    const phase = 2 * Math.PI * 120 * seconds;
    const hum = Math.sin(phase) + Math.sin(2 * phase) / 2 + Math.sin(3 * phase) / 3;
    return filterAir(getNoise()) + 0.2 * hum;
  });
}

/** A vacuum cleaner: loud hiss and a 1.8 kHz motor whine. */
export function synthesizeVacuumCleaner(): number[] {
  const getNoise = createWhiteNoise();
  const filterAir = createResonator(1500, 4000);
  return renderSound(
    -28,
    seconds => filterAir(getNoise()) + 0.15 * Math.sin(2 * Math.PI * 1800 * seconds),
  );
}

/** Voiced syllables with a varying pitch and two alternating vowels, in phrases of two seconds. */
export function synthesizeSpeech(): number[] {
  const openVowel = [730, 1090, 2440].map(frequency => createResonator(frequency, 100));
  const closeVowel = [390, 1990, 2550].map(frequency => createResonator(frequency, 100));
  let phase = 0;
  return renderSound(-24, seconds => {
    phase += (140 + 35 * Math.sin(2 * Math.PI * 0.7 * seconds)) / SAMPLE_RATE;
    const pulse = Math.floor(phase);
    phase -= pulse;
    const formants = Math.floor(seconds * 4) % 2 === 0 ? openVowel : closeVowel;
    const envelope = seconds % 2.5 < 2 ? Math.sin(4 * Math.PI * seconds) ** 2 : 0;
    return envelope * formants.reduce((sum, filter) => sum + filter(pulse), 0);
  });
}
