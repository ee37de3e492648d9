import type { AdhkarOccasion, Dhikr } from "../../models/prayer";
// Tanzil's text, verbatim. Its licence forbids any change: never edit the file.
import quran from "./data/quran.json";

const WAKING_ADHKAR: Dhikr[] = [
  {
    kind: "supplication",
    text: "الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا وَإِلَيْهِ النُّشُورُ",
    englishMeaning:
      "All praise belongs to Allah, who brought us back to life after He let us die. To Him we will rise again.",
    repeatCount: 1,
    references: [{ collection: "bukhari", number: 6324 }],
  },
  {
    kind: "supplication",
    text: "الْحَمْدُ لِلَّهِ الَّذِي عَافَانِي فِي جَسَدِي، وَرَدَّ عَلَيَّ رُوحِي، وَأَذِنَ لِي بِذِكْرِهِ",
    englishMeaning:
      "All praise belongs to Allah, who kept my body well, gave me back my soul and let me remember Him.",
    repeatCount: 1,
    references: [{ collection: "tirmidhi", number: 3401 }],
  },
  {
    kind: "supplication",
    text: "لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ الْعَلِيِّ الْعَظِيمِ، رَبِّ اغْفِرْ لِي",
    englishMeaning:
      "There is no god but Allah alone, who has no partner. All rule and all praise are His, and He can do all things. Allah is perfect, all praise is His, there is no god but Him, and He is the greatest. No change and no strength come except through Allah, the Most High, the Magnificent. My Lord, forgive me.",
    repeatCount: 1,
    references: [{ collection: "ibnMajah", number: 3878 }],
  },
  {
    kind: "quran",
    title: { en: "The end of Al Imran", ar: "خواتيم سورة آل عمران" },
    passages: [quran.alImranEnding],
    repeatCount: 1,
    references: [{ collection: "bukhari", number: 4570 }],
  },
];

const BEFORE_SLEEP_ADHKAR: Dhikr[] = [
  {
    kind: "supplication",
    text: "بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا",
    englishMeaning: "O Allah, it is in Your name that I die and that I live.",
    repeatCount: 1,
    references: [{ collection: "bukhari", number: 6324 }],
  },
  {
    kind: "quran",
    title: { en: "Ayat al-Kursi", ar: "آية الكرسي" },
    passages: [quran.ayatAlKursi],
    repeatCount: 1,
    references: [{ collection: "bukhari", number: 2311 }],
  },
  {
    kind: "quran",
    title: { en: "The end of Al-Baqarah", ar: "خواتيم سورة البقرة" },
    passages: [quran.alBaqarahEnding],
    repeatCount: 1,
    references: [{ collection: "bukhari", number: 4008 }],
  },
  {
    kind: "quran",
    title: { en: "Al-Ikhlas, Al-Falaq and An-Nas", ar: "الإخلاص والمعوّذتان" },
    instruction: {
      en: "Cup your hands, blow lightly into them and recite. Then wipe them over as much of your body as you can, starting with your head, face and front.",
      ar: "اجمع كفّيك وانفث فيهما واقرأ، ثم امسح بهما ما استطعت من جسدك، بادئًا برأسك ووجهك وما أقبل من جسدك.",
    },
    passages: [quran.alIkhlas, quran.alFalaq, quran.anNas],
    repeatCount: 3,
    references: [{ collection: "bukhari", number: 5017 }],
  },
  {
    kind: "supplication",
    text: "سُبْحَانَ اللَّهِ",
    englishMeaning: "Allah is perfect.",
    repeatCount: 33,
    references: [{ collection: "muslim", number: 2727 }],
  },
  {
    kind: "supplication",
    text: "الْحَمْدُ لِلَّهِ",
    englishMeaning: "All praise belongs to Allah.",
    repeatCount: 33,
    references: [{ collection: "muslim", number: 2727 }],
  },
  {
    kind: "supplication",
    text: "اللَّهُ أَكْبَرُ",
    englishMeaning: "Allah is the greatest.",
    repeatCount: 34,
    references: [{ collection: "muslim", number: 2727 }],
  },
  {
    kind: "supplication",
    text: "بِاسْمِكَ رَبِّي وَضَعْتُ جَنْبِي وَبِكَ أَرْفَعُهُ، فَإِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ",
    englishMeaning:
      "My Lord, in Your name I lie down, and by You I get up. If You keep my soul, be merciful to it. If You send it back, guard it the way You guard Your righteous servants.",
    repeatCount: 1,
    references: [
      { collection: "bukhari", number: 6320 },
      { collection: "tirmidhi", number: 3401 },
    ],
  },
  {
    kind: "supplication",
    text: "اللَّهُمَّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ",
    englishMeaning:
      "O Allah, shield me from Your punishment on the day You raise Your servants.",
    repeatCount: 3,
    references: [{ collection: "abuDawud", number: 5045 }],
  },
  {
    kind: "supplication",
    text: "اللَّهُمَّ إِنَّكَ خَلَقْتَ نَفْسِي وَأَنْتَ تَوَفَّاهَا، لَكَ مَمَاتُهَا وَمَحْيَاهَا، إِنْ أَحْيَيْتَهَا فَاحْفَظْهَا، وَإِنْ أَمَتَّهَا فَاغْفِرْ لَهَا، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَافِيَةَ",
    englishMeaning:
      "O Allah, You made my soul and You take it back. Its death and its life are Yours. If You let it live, guard it, and if You let it die, forgive it. O Allah, I ask You to keep me well.",
    repeatCount: 1,
    references: [{ collection: "muslim", number: 2712 }],
  },
  {
    kind: "supplication",
    text: "الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا وَكَفَانَا وَآوَانَا، فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُؤْوِيَ",
    englishMeaning:
      "All praise belongs to Allah, who gave us food and drink, met our needs and sheltered us. So many have no one to meet their needs or shelter them.",
    repeatCount: 1,
    references: [{ collection: "muslim", number: 2715 }],
  },
  {
    kind: "supplication",
    text: "اللَّهُمَّ رَبَّ السَّمَوَاتِ السَّبْعِ وَرَبَّ الْأَرْضِ وَرَبَّ الْعَرْشِ الْعَظِيمِ، رَبَّنَا وَرَبَّ كُلِّ شَيْءٍ، فَالِقَ الْحَبِّ وَالنَّوَى، وَمُنْزِلَ التَّوْرَاةِ وَالْإِنْجِيلِ وَالْفُرْقَانِ، أَعُوذُ بِكَ مِنْ شَرِّ كُلِّ شَيْءٍ أَنْتَ آخِذٌ بِنَاصِيَتِهِ، اللَّهُمَّ أَنْتَ الْأَوَّلُ فَلَيْسَ قَبْلَكَ شَيْءٌ، وَأَنْتَ الْآخِرُ فَلَيْسَ بَعْدَكَ شَيْءٌ، وَأَنْتَ الظَّاهِرُ فَلَيْسَ فَوْقَكَ شَيْءٌ، وَأَنْتَ الْبَاطِنُ فَلَيْسَ دُونَكَ شَيْءٌ، اقْضِ عَنَّا الدَّيْنَ وَأَغْنِنَا مِنَ الْفَقْرِ",
    englishMeaning:
      "O Allah, Lord of the seven heavens, the earth and the great Throne, our Lord and the Lord of everything, who splits the grain and the date stone, and who sent down the Torah, the Gospel and the Quran: shelter me from the harm of every creature, for all are in Your grasp. O Allah, You are the First, with nothing before You; the Last, with nothing after You; the Highest, with nothing above You; and the Nearest, with nothing closer than You. Pay our debts for us and free us from poverty.",
    repeatCount: 1,
    references: [{ collection: "muslim", number: 2713 }],
  },
  {
    kind: "supplication",
    text: "اللَّهُمَّ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، فَاطِرَ السَّمَوَاتِ وَالْأَرْضِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي، وَمِنْ شَرِّ الشَّيْطَانِ وَشِرْكِهِ، وَأَنْ أَقْتَرِفَ عَلَى نَفْسِي سُوءًا أَوْ أَجُرَّهُ إِلَى مُسْلِمٍ",
    englishMeaning:
      "O Allah, who knows what is hidden and what is seen, Maker of the heavens and the earth, Lord and King of everything: I testify that there is no god but You. Shelter me from the evil in myself, from the evil of Satan and his call to worship others, and from doing wrong to myself or bringing it on a Muslim.",
    repeatCount: 1,
    references: [
      { collection: "abuDawud", number: 5067 },
      { collection: "tirmidhi", number: 3529 },
    ],
  },
  {
    kind: "quran",
    title: { en: "As-Sajdah", ar: "سورة السجدة" },
    instruction: {
      en: "Verse 15 is a verse of prostration.",
      ar: "في الآية 15 سجدة تلاوة.",
    },
    passages: [quran.asSajdah],
    repeatCount: 1,
    references: [{ collection: "tirmidhi", number: 3404 }],
  },
  {
    kind: "quran",
    title: { en: "Al-Mulk", ar: "سورة الملك" },
    passages: [quran.alMulk],
    repeatCount: 1,
    references: [{ collection: "tirmidhi", number: 3404 }],
  },
  {
    kind: "supplication",
    text: "اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ",
    englishMeaning:
      "O Allah, I give myself over to You, leave my affairs with You, turn my face to You and lean on You, in hope and in awe of You. There is no shelter or escape from You except with You. I believe in the Book You sent down and the Prophet You sent.",
    repeatCount: 1,
    references: [{ collection: "bukhari", number: 6313 }],
  },
];

export const ADHKAR: Record<AdhkarOccasion, Dhikr[]> = {
  waking: WAKING_ADHKAR,
  beforeSleep: BEFORE_SLEEP_ADHKAR,
};

export const BASMALA = quran.basmala;

/**
 * The Mushaf draws a hamza between lam and alef above their join. Noto Naskh
 * breaks the word at Tanzil's standalone hamza (U+0621), so for display it is
 * encoded as a combining hamza (U+0654) on the joining stroke.
 */
export function shapeVerse(verse: string): string {
  return verse.replaceAll(
    "\u0644\u064e\u0621\u064e\u0627",
    "\u0644\u064e\u0640\u0654\u064e\u0627",
  );
}
