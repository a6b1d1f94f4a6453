label: To
picker: choice
default: ankara
typed:
  target: '{text} yönüne'
  english: towards {text}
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
  antalya:
    label: Antalya
    target: Antalya’ya
    english: to Antalya
  bursa:
    label: Bursa
    target: Bursa’ya
    english: to Bursa
  bodrum:
    label: Bodrum
    target: Bodrum’a
    english: to Bodrum
  fethiye:
    label: Fethiye
    target: Fethiye’ye
    english: to Fethiye
  goreme:
    label: Göreme
    target: Göreme’ye
    english: to Göreme
  nevsehir:
    label: Nevşehir
    target: Nevşehir’e
    english: to Nevşehir
  pamukkale:
    label: Pamukkale
    target: Pamukkale’ye
    english: to Pamukkale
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
  canakkale:
    label: Çanakkale
    target: Çanakkale’ye
    english: to Çanakkale
  kusadasi:
    label: Kuşadası
    target: Kuşadası’na
    english: to Kuşadası
  marmaris:
    label: Marmaris
    target: Marmaris’e
    english: to Marmaris
  dalaman:
    label: Dalaman
    target: Dalaman’a
    english: to Dalaman
  kas:
    label: Kaş
    target: Kaş’a
    english: to Kaş
  alanya:
    label: Alanya
    target: Alanya’ya
    english: to Alanya
  side:
    label: Side
    target: Side’ye
    english: to Side
  cesme:
    label: Çeşme
    target: Çeşme’ye
    english: to Çeşme
  ayvalik:
    label: Ayvalık
    target: Ayvalık’a
    english: to Ayvalık
  bergama:
    label: Bergama
    target: Bergama’ya
    english: to Bergama
  safranbolu:
    label: Safranbolu
    target: Safranbolu’ya
    english: to Safranbolu
  rize:
    label: Rize
    target: Rize’ye
    english: to Rize
  datca:
    label: Datça
    target: Datça’ya
    english: to Datça
