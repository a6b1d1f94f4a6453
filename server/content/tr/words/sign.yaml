Doors and buildings:
  giris:
    target: Giriş
    english: Entrance
  cikis:
    target: Çıkış
    english: Exit
  acil_cikis:
    target: Acil çıkış
    english: Emergency exit
  itiniz:
    target: İtiniz
    english: Push
  cekiniz:
    target: Çekiniz
    english: Pull
  girilmez:
    target: Girilmez
    english: No entry
  personel_harici_giremez:
    target: Personel harici giremez
    english: Staff only
  tuvalet:
    target: Tuvalet
    english: Toilet
    description: Public toilets often charge a small fee.
  bay:
    target: Bay
    english: Men
    description: Do not confuse it with Bayan, which means women.
  bayan:
    target: Bayan
    english: Women
    description: Do not confuse it with Bay, which means men.
  erkek:
    target: Erkek
    english: Men
  kadin:
    target: Kadın
    english: Women
  dolu:
    target: Dolu
    english: Occupied or full
  bos:
    target: Boş
    english: Vacant
  asansor:
    target: Asansör
    english: Lift
  zemin_kat:
    target: Zemin kat
    english: Ground floor
    description: Marked Z or 0 in lifts.
  danisma:
    target: Danışma
    english: Information desk
  mescit:
    target: Mescit
    english: Prayer room
  bebek_bakim_odasi:
    target: Bebek bakım odası
    english: Baby care room
  engelli_girisi:
    target: Engelli girişi
    english: Accessible entrance
  aile_salonu:
    target: Aile salonu
    english: Family room
    description: A part of a restaurant kept for women, couples and families.
  abdesthane:
    target: Abdesthane
    english: Ablutions room
  ayakkabi_ile_girilmez:
    target: Ayakkabı ile girilmez
    english: No shoes inside
  ziyaretci_girisi:
    target: Ziyaretçi girişi
    english: Visitors’ entrance
  rahatsiz_etmeyiniz:
    target: Rahatsız etmeyiniz
    english: Do not disturb
Hours and paying:
  acik:
    target: Açık
    english: Open
  kapali:
    target: Kapalı
    english: Closed
  calisma_saatleri:
    target: Çalışma saatleri
    english: Opening hours
  hafta_ici:
    target: Hafta içi
    english: Weekdays
  hafta_sonu:
    target: Hafta sonu
    english: Weekend
  ogle_tatili:
    target: Öğle tatili
    english: Lunch break
  resmi_tatil:
    target: Resmî tatil
    english: Public holiday
  tadilat_nedeniyle_kapaliyiz:
    target: Tadilat nedeniyle kapalıyız
    english: Closed for refurbishment
  kasa:
    target: Kasa
    english: Till
  vezne:
    target: Vezne
    english: Cashier’s desk
    description: Where you pay in a hospital or public office.
  gise:
    target: Gişe
    english: Ticket window or toll booth
  indirim:
    target: İndirim
    english: Sale or discount
  ucretsiz:
    target: Ücretsiz
    english: Free of charge
  ucretli:
    target: Ücretli
    english: Charge applies
  tam:
    target: Tam
    english: Full fare
  ogrenci:
    target: Öğrenci
    english: Student fare
    description: Often only for those studying in Turkey.
  kredi_karti_gecmez:
    target: Kredi kartı geçmez
    english: Credit cards not accepted
  doviz:
    target: Döviz
    english: Currency exchange
  alis:
    target: Alış
    english: We buy
    description: The rate that you get for your foreign money.
  satis:
    target: Satış
    english: We sell
    description: The rate that you pay for foreign money.
  kiralik:
    target: Kiralık
    english: For hire or to let
  satilik:
    target: Satılık
    english: For sale
  konaklama_vergisi:
    target: Konaklama vergisi
    english: Accommodation tax
    description: A percentage of the room price, shown separately on hotel bills.
Stations and airports:
  gar:
    target: Gar
    english: Main railway station
  otogar:
    target: Otogar
    english: Coach station
  peron:
    target: Peron
    english: Platform or bay
  durak:
    target: Durak
    english: Stop
  iskele:
    target: İskele
    english: Pier
  kalkis:
    target: Kalkış
    english: Departure
  varis:
    target: Varış
    english: Arrival
  gelen_yolcu:
    target: Gelen yolcu
    english: Arrivals
  giden_yolcu:
    target: Giden yolcu
    english: Departures
  ic_hatlar:
    target: İç hatlar
    english: Domestic flights
  dis_hatlar:
    target: Dış hatlar
    english: International flights
  aktarma:
    target: Aktarma
    english: Transfer
  gecikmeli:
    target: Gecikmeli
    english: Delayed
  iptal:
    target: İptal
    english: Cancelled
  son_cagri:
    target: Son çağrı
    english: Final call
  bagaj_alim:
    target: Bagaj alım
    english: Baggage reclaim
  gumruk:
    target: Gümrük
    english: Customs
  emanet:
    target: Emanet
    english: Left luggage
  kayip_esya:
    target: Kayıp eşya
    english: Lost property
  servis_disi:
    target: Servis dışı
    english: Out of service
  sari_cizgiyi_gecmeyiniz:
    target: Sarı çizgiyi geçmeyiniz
    english: Do not cross the yellow line
  duracak:
    target: Duracak
    english: Bus stopping
    description: It lights up when someone has pressed the bell.
  otobus_aktarmali:
    target: Otobüs aktarmalı
    english: Part of the journey by bus
    description: A connecting or replacement bus covers part of the route.
  emanet_dolabi:
    target: Emanet dolabı
    english: Luggage locker
  vagon:
    target: Vagon
    english: Carriage
  rotar:
    target: Rötar
    english: Delay
Roads:
  dur:
    target: Dur
    english: Stop
  yavas:
    target: Yavaş
    english: Slow
  yol_ver:
    target: Yol ver
    english: Give way
  tek_yon:
    target: Tek yön
    english: One way
  cikmaz_sokak:
    target: Çıkmaz sokak
    english: Dead end
  sehir_merkezi:
    target: Şehir merkezi
    english: Town centre
  otoyol:
    target: Otoyol
    english: Motorway
    description: Green signs lead to motorways, most of which have tolls.
  cevre_yolu:
    target: Çevre yolu
    english: Ring road
  otopark:
    target: Otopark
    english: Car park
  park_yapilmaz:
    target: Park yapılmaz
    english: No parking
  araciniz_cekilir:
    target: Aracınız çekilir
    english: Your vehicle will be towed
  yol_calismasi:
    target: Yol çalışması
    english: Roadworks
  tasit_giremez:
    target: Taşıt giremez
    english: No vehicles
  yaya_gecidi:
    target: Yaya geçidi
    english: Pedestrian crossing
    description: Do not assume that drivers will stop.
  alt_gecit:
    target: Alt geçit
    english: Underpass
  ust_gecit:
    target: Üst geçit
    english: Footbridge or flyover
  azami_hiz:
    target: Azami hız
    english: Maximum speed
    description: In kilometres an hour.
  gizli_buzlanma:
    target: Gizli buzlanma
    english: Black ice
  heyelan_bolgesi:
    target: Heyelan bölgesi
    english: Landslide area
  kursunsuz_benzin:
    target: Kurşunsuz benzin
    english: Unleaded petrol
  motorin:
    target: Motorin
    english: Diesel
    description: Despite the name, this is not petrol or engine oil.
  otogaz:
    target: Otogaz
    english: LPG
    description: This is not petrol.
  dinlenme_tesisi:
    target: Dinlenme tesisi
    english: Service area
Machines:
  arizali:
    target: Arızalı
    english: Out of order
  kartinizi_okutunuz:
    target: Kartınızı okutunuz
    english: Tap your card
  sifrenizi_giriniz:
    target: Şifrenizi giriniz
    english: Enter your PIN
  yetersiz_bakiye:
    target: Yetersiz bakiye
    english: Not enough credit
    description: Top up the card before trying again.
  para_cekme:
    target: Para çekme
    english: Cash withdrawal
  para_yukleme:
    target: Para yükleme
    english: Top-up
  onay:
    target: Onay
    english: Confirm
  vazgec:
    target: Vazgeç
    english: Cancel
  lutfen_bekleyiniz:
    target: Lütfen bekleyiniz
    english: Please wait
  para_ustu_vermez:
    target: Para üstü vermez
    english: No change given
  sicak:
    target: Sıcak
    english: Hot
  soguk:
    target: Soğuk
    english: Cold
Warnings and help:
  dikkat:
    target: Dikkat
    english: Caution
  tehlike:
    target: Tehlike
    english: Danger
  olum_tehlikesi:
    target: Ölüm tehlikesi
    english: Danger of death
  yasak:
    target: Yasak
    english: Forbidden
  sigara_icilmez:
    target: Sigara içilmez
    english: No smoking
  fotograf_cekmek_yasaktir:
    target: Fotoğraf çekmek yasaktır
    english: No photography
  askeri_yasak_bolge:
    target: Askerî yasak bölge
    english: Restricted military zone
    description: Do not enter or take photographs.
  dokunmayiniz:
    target: Dokunmayınız
    english: Do not touch
  kaygan_zemin:
    target: Kaygan zemin
    english: Slippery floor
  denize_girmek_tehlikeli_ve_yasaktir:
    target: Denize girmek tehlikeli ve yasaktır
    english: Swimming is dangerous and forbidden
  ates_yakmak_yasaktir:
    target: Ateş yakmak yasaktır
    english: No fires
  dikkat_kopek_var:
    target: Dikkat, köpek var
    english: Beware of the dog
  icme_suyu:
    target: İçme suyu
    english: Drinking water
  icilmez:
    target: İçilmez
    english: Not for drinking
  toplanma_alani:
    target: Toplanma alanı
    english: Assembly point
    description: Go here after an earthquake or a fire.
  yangin_merdiveni:
    target: Yangın merdiveni
    english: Fire escape
  acil_servis:
    target: Acil servis
    english: Emergency department
  ilk_yardim:
    target: İlk yardım
    english: First aid
  eczane:
    target: Eczane
    english: Pharmacy
  nobetci_eczane:
    target: Nöbetçi eczane
    english: Duty pharmacy
    description: Open at night and on holidays; other pharmacies display its address.
  polis:
    target: Polis
    english: Police
  jandarma:
    target: Jandarma
    english: Gendarmerie
    description: The police in rural areas.
  zabita:
    target: Zabıta
    english: Municipal wardens
    description: They handle complaints about shops and markets.
Food and medicine labels:
  icindekiler:
    target: İçindekiler
    english: Ingredients
    description: Allergens are usually printed in bold.
  alerjen_uyarisi:
    target: Alerjen uyarısı
    english: Allergen warning
  eser_miktarda_icerebilir:
    target: Eser miktarda içerebilir
    english: May contain traces
  icerir:
    target: İçerir
    english: Contains
    description: Do not confuse it with içermez, which means does not contain.
  icermez:
    target: İçermez
    english: Does not contain
    description: Do not confuse it with içerir, which means contains.
  glutensiz:
    target: Glutensiz
    english: Gluten-free
  laktozsuz:
    target: Laktozsuz
    english: Lactose-free
    description: It may still contain milk protein.
  sekersiz:
    target: Şekersiz
    english: Sugar-free
  son_tuketim_tarihi:
    target: Son tüketim tarihi
    english: Use-by date
    description: Shortened to STT; the day comes before the month.
  tavsiye_edilen_tuketim_tarihi:
    target: Tavsiye edilen tüketim tarihi
    english: Best-before date
    description: Shortened to TETT.
  buzdolabinda_saklayiniz:
    target: Buzdolabında saklayınız
    english: Keep refrigerated
  ac_karnina:
    target: Aç karnına
    english: On an empty stomach
  tok_karnina:
    target: Tok karnına
    english: After food
  etkin_madde:
    target: Etkin madde
    english: Active ingredient
  recete_ile_satilir:
    target: Reçete ile satılır
    english: Prescription only
  haricen_kullanilir:
    target: Haricen kullanılır
    english: For external use
    description: Do not swallow it.
  kullanmadan_once_calkalayiniz:
    target: Kullanmadan önce çalkalayınız
    english: Shake before use
  kullanma_talimati:
    target: Kullanma talimatı
    english: Instructions for use
