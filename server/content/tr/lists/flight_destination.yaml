label: To
picker: choice
default: ankara
typed:
  target: '{text} şehrine'
  english: to {text}
items:
  ankara:
    label: Ankara
    target: Ankara’ya
    english: to Ankara
  istanbul:
    label: Istanbul
    target: İstanbul’a
    english: to Istanbul
  izmir:
    label: Izmir
    target: İzmir’e
    english: to Izmir
  konya:
    label: Konya
    target: Konya’ya
    english: to Konya
  denizli:
    label: Denizli
    target: Denizli’ye
    english: to Denizli
  kayseri:
    label: Kayseri
    target: Kayseri’ye
    english: to Kayseri
  sivas:
    label: Sivas
    target: Sivas’a
    english: to Sivas
  kars:
    label: Kars
    target: Kars’a
    english: to Kars
  erzurum:
    label: Erzurum
    target: Erzurum’a
    english: to Erzurum
  adana:
    label: Adana
    target: Adana’ya
    english: to Adana
  antalya:
    label: Antalya
    target: Antalya’ya
    english: to Antalya
  bodrum:
    label: Bodrum
    target: Bodrum’a
    english: to Bodrum
  nevsehir:
    label: Nevşehir
    target: Nevşehir’e
    english: to Nevşehir
  trabzon:
    label: Trabzon
    target: Trabzon’a
    english: to Trabzon
  gaziantep:
    label: Gaziantep
    target: Gaziantep’e
    english: to Gaziantep
  sanliurfa:
    label: Şanlıurfa
    target: Şanlıurfa’ya
    english: to Şanlıurfa
  mardin:
    label: Mardin
    target: Mardin’e
    english: to Mardin
  van:
    label: Van
    target: Van’a
    english: to Van
  dalaman:
    label: Dalaman
    target: Dalaman’a
    english: to Dalaman
  london:
    label: London
    target: Londra’ya
    english: to London
