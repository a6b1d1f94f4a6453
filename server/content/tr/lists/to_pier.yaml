label: To
picker: choice
default: island
typed:
  target: '{text} iskelesine'
  english: to {text} pier
items:
  island:
    label: Island
    target: adaya
    english: to the island
  princes_islands:
    label: Princes’ Islands
    target: Adalar’a
    english: to the Princes’ Islands
  buyukada:
    label: Büyükada
    target: Büyükada’ya
    english: to Büyükada
  heybeliada:
    label: Heybeliada
    target: Heybeliada’ya
    english: to Heybeliada
  kadikoy:
    label: Kadıköy
    target: Kadıköy’e
    english: to Kadıköy
  uskudar:
    label: Üsküdar
    target: Üsküdar’a
    english: to Üsküdar
  eminonu:
    label: Eminönü
    target: Eminönü’ne
    english: to Eminönü
  karakoy:
    label: Karaköy
    target: Karaköy’e
    english: to Karaköy
  besiktas:
    label: Beşiktaş
    target: Beşiktaş’a
    english: to Beşiktaş
  karsiyaka:
    label: Karşıyaka
    target: Karşıyaka’ya
    english: to Karşıyaka
  bozcaada:
    label: Bozcaada
    target: Bozcaada’ya
    english: to Bozcaada
  gokceada:
    label: Gökçeada
    target: Gökçeada’ya
    english: to Gökçeada
  datca:
    label: Datça
    target: Datça’ya
    english: to Datça
  kos:
    label: Kos
    target: Kos’a
    english: to Kos
  rhodes:
    label: Rhodes
    target: Rodos’a
    english: to Rhodes
