label: To
picker: choice
default: ankara
typed:
  target: '{text} istasyonuna'
  english: to {text} station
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
  eskisehir:
    label: Eskişehir
    target: Eskişehir’e
    english: to Eskişehir
  selcuk:
    label: Selçuk
    target: Selçuk’a
    english: to Selçuk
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
  erzincan:
    label: Erzincan
    target: Erzincan’a
    english: to Erzincan
  edirne:
    label: Edirne
    target: Edirne’ye
    english: to Edirne
  adana:
    label: Adana
    target: Adana’ya
    english: to Adana
  mersin:
    label: Mersin
    target: Mersin’e
    english: to Mersin
  aydin:
    label: Aydın
    target: Aydın’a
    english: to Aydın
  karaman:
    label: Karaman
    target: Karaman’a
    english: to Karaman
  balikesir:
    label: Balıkesir
    target: Balıkesir’e
    english: to Balıkesir
  bandirma:
    label: Bandırma
    target: Bandırma’ya
    english: to Bandırma
  manisa:
    label: Manisa
    target: Manisa’ya
    english: to Manisa
  kutahya:
    label: Kütahya
    target: Kütahya’ya
    english: to Kütahya
  afyon:
    label: Afyon
    target: Afyon’a
    english: to Afyon
  malatya:
    label: Malatya
    target: Malatya’ya
    english: to Malatya
  diyarbakir:
    label: Diyarbakır
    target: Diyarbakır’a
    english: to Diyarbakır
  elazig:
    label: Elazığ
    target: Elazığ’a
    english: to Elazığ
  tatvan:
    label: Tatvan
    target: Tatvan’a
    english: to Tatvan
  izmit:
    label: İzmit
    target: İzmit’e
    english: to İzmit
  samsun:
    label: Samsun
    target: Samsun’a
    english: to Samsun
  amasya:
    label: Amasya
    target: Amasya’ya
    english: to Amasya
  isparta:
    label: Isparta
    target: Isparta’ya
    english: to Isparta
  usak:
    label: Uşak
    target: Uşak’a
    english: to Uşak
  zonguldak:
    label: Zonguldak
    target: Zonguldak’a
    english: to Zonguldak
  karabuk:
    label: Karabük
    target: Karabük’e
    english: to Karabük
  nigde:
    label: Niğde
    target: Niğde’ye
    english: to Niğde
  yozgat:
    label: Yozgat
    target: Yozgat’a
    english: to Yozgat
  bilecik:
    label: Bilecik
    target: Bilecik’e
    english: to Bilecik
  tarsus:
    label: Tarsus
    target: Tarsus’a
    english: to Tarsus
  divrigi:
    label: Divriği
    target: Divriği’ye
    english: to Divriği
  batman:
    label: Batman
    target: Batman’a
    english: to Batman
  sofia:
    label: Sofia
    target: Sofya’ya
    english: to Sofia
