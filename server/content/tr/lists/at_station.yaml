label: Stop
picker: choice
default: airport
typed:
  target: '{text} istasyonunda'
  english: at {text}
items:
  airport:
    label: Airport
    target: havalimanında
    english: at the airport
  main_station:
    label: Main station
    target: merkez garda
    english: at the main station
  ankara:
    label: Ankara
    target: Ankara’da
    english: at Ankara
  eskisehir:
    label: Eskişehir
    target: Eskişehir’de
    english: at Eskişehir
  konya:
    label: Konya
    target: Konya’da
    english: at Konya
  izmit:
    label: İzmit
    target: İzmit’te
    english: at İzmit
  pendik:
    label: Pendik
    target: Pendik’te
    english: at Pendik
  sogutlucesme:
    label: Söğütlüçeşme
    target: Söğütlüçeşme’de
    english: at Söğütlüçeşme
  sirkeci:
    label: Sirkeci
    target: Sirkeci’de
    english: at Sirkeci
  selcuk:
    label: Selçuk
    target: Selçuk’ta
    english: at Selçuk
  denizli:
    label: Denizli
    target: Denizli’de
    english: at Denizli
  kayseri:
    label: Kayseri
    target: Kayseri’de
    english: at Kayseri
  sivas:
    label: Sivas
    target: Sivas’ta
    english: at Sivas
