name: Brno
countryCode: CZ
position: [49.1951, 16.6068]
radiusKm: 15
venues:
  spilberk:
    name: Hrad Špilberk
    englishName: Špilberk Castle
    kind: Castle
    scenario: museum
    position: [49.1945, 16.5993]
    matchRadiusM: 200
    note: >-
      The hilltop fortress was the Habsburgs’ most feared prison and is now the city museum. Say “kasematy” at the ticket desk if the
      dungeons are what you came for, as they are sold separately. Take a layer for them even in summer.
    phrases:
      mainly-want-see-casemates:
        target: Zajímají mě hlavně kasematy.
        english: I’m mainly interested in the casemates.
        responses:
          - target: Vchod je z příkopu.
            meaning: The entrance is from the moat.
          - target: Vezměte si bundu, je tam chladno.
            meaning: Take a jacket. It’s chilly there.
      old-water-tanks-bastion:
        target: Jsou otevřené i staré vodojemy v baště?
        english: Are the old water tanks in the bastion open?
        responses:
          - target: Ano, je v nich lapidárium.
            meaning: Yes, they hold the stonework collection.
          - target: Jen ve stanovených časech.
            meaning: Only at set times.
      where-were-italian-carbonari:
        isSmallTalk: true
        target: Kde byli vězněni italští karbonáři?
        english: Where were the Italian Carbonari held?
        responses:
          - target: V celách v přízemí.
            meaning: In the ground-floor cells.
          - target: Mají vlastní expozici.
            meaning: They have their own exhibition.
      how-deep-castle-well:
        isSmallTalk: true
        target: Jak hluboká je hradní studna?
        english: How deep is the castle well?
        responses:
          - target: Přes sto metrů.
            meaning: Over a hundred metres.
          - target: Podívejte se, je na nádvoří.
            meaning: Have a look. It’s in the courtyard.
  tugendhat:
    name: Vila Tugendhat
    englishName: Villa Tugendhat
    kind: Villa
    scenario: museum
    position: [49.2072, 16.616]
    note: >-
      Tours of Mies van der Rohe’s villa sell out months ahead. Arrive early, wear the shoe covers and touch nothing; a garden ticket is the
      fallback.
    phrases:
      has-place-villa-come:
        target: Neuvolnilo se dnes místo na prohlídku vily?
        english: Has a place on a villa tour come free today?
        responses:
          - target: Jedno, ve čtyři.
            meaning: One, at four.
          - target: Ne, můžete jen do zahrady.
            meaning: No, you can only visit the garden.
      tour-include-machine-room:
        target: Zahrnuje můj okruh i strojovnu?
        english: Does my tour include the machine room?
        responses:
          - target: Ano, máte ten delší.
            meaning: Yes, you have the longer one.
          - target: Ne, jen obytná patra.
            meaning: No, only the living floors.
      when-sun-shine-through:
        isSmallTalk: true
        target: Kdy slunce prosvítí onyxovou stěnu?
        english: When does the sun shine through the onyx wall?
        responses:
          - target: V zimě před západem slunce.
            meaning: In winter, before sunset.
          - target: Jen když je slunce nízko.
            meaning: Only when the sun is low.
      windows-still-sink-into:
        isSmallTalk: true
        target: Zajíždějí ta okna pořád do podlahy?
        english: Do the windows still sink into the floor?
        responses:
          - target: Ano, mechanismus funguje.
            meaning: Yes, the mechanism works.
          - target: Ano, ale dnes je moc zima.
            meaning: Yes, but it’s too cold today.
  petrov:
    name: Cathedral of St Peter and St Paul
    localName: Katedrála svatého Petra a Pavla
    kind: Cathedral
    scenario: place_of_worship
    position: [49.191, 16.6074]
    note: >-
      Ask the way to “Petrov”, as locals call the cathedral after its hill. Look round the nave between services, and get a ticket for the
      towers and treasury. The noon bell rings at eleven, so do not set your watch by it.
    phrases:
      go-up-both-petrov:
        target: Dá se vystoupat na obě věže?
        english: Can we go up both towers?
        responses:
          - target: Ano, lístek platí na obě.
            meaning: Yes, the ticket covers both.
          - target: Až po bohoslužbě.
            meaning: After the service.
      romanesque-crypt-open:
        target: Je otevřená románská krypta?
        english: Is the Romanesque crypt open?
        responses:
          - target: Na požádání.
            meaning: On request.
          - target: Dnes bohužel ne.
            meaning: Not today, I’m afraid.
      why-ring-noon-eleven:
        isSmallTalk: true
        target: Proč zvoníte poledne v jedenáct?
        english: Why do you ring noon at eleven?
        responses:
          - target: Tak jsme prý obelstili Švédy.
            meaning: That’s how we tricked the Swedes, they say.
          - target: Na památku obléhání Brna.
            meaning: In memory of the siege of Brno.
      church-ten-crown-coin:
        isSmallTalk: true
        target: Je tohle kostel z desetikoruny?
        english: Is this the church on the ten-crown coin?
        responses:
          - target: Ano, přesně ten.
            meaning: Yes, the very one.
          - target: Ano, porovnejte si to venku.
            meaning: Yes, compare it outside.
  ossuary:
    name: Kostnice u svatého Jakuba
    englishName: St James’s Ossuary
    kind: Ossuary
    scenario: museum
    position: [49.1965, 16.608]
    matchRadiusM: 40
    note: >-
      This vast ossuary was rediscovered in 2001, and you reach it by steps outside St James’s church. Ask for the “kostnice” and be ready
      to wait, as only a small group fits below. It is still a burial place: speak softly and touch no bones.
    phrases:
      wait-for-next-entry:
        target: Můžeme do kostnice hned, nebo musíme počkat?
        english: Can we go into the ossuary now, or do we have to wait?
        responses:
          - target: Můžete hned, pozor na hlavu.
            meaning: You can go now. Mind your head.
          - target: Dole je plno, počkejte čtvrt hodiny.
            meaning: It’s full below. Wait a quarter of an hour.
      how-many-people-buried:
        isSmallTalk: true
        target: Kolik lidí je tu pohřbeno?
        english: How many people are buried here?
        responses:
          - target: Přes padesát tisíc.
            meaning: Over fifty thousand.
          - target: Přesně to nikdo neví.
            meaning: Nobody knows exactly.
      how-was-ossuary-found:
        isSmallTalk: true
        target: Jak se na kostnici přišlo?
        english: How was the ossuary found?
        responses:
          - target: Při průzkumu náměstí.
            meaning: During a survey of the square.
          - target: Náhodou, před opravou ulice.
            meaning: By chance, before roadworks.
      these-plague-victims:
        isSmallTalk: true
        target: Jsou to oběti moru?
        english: Are these plague victims?
        responses:
          - target: Zčásti, a také cholery.
            meaning: Partly, and of cholera too.
          - target: Většina je ze starého hřbitova.
            meaning: Most are from the old graveyard.
      what-music-playing-underground:
        isSmallTalk: true
        target: Co je to za hudbu v podzemí?
        english: What’s the music playing underground?
        responses:
          - target: Složil ji Miloš Štědroň.
            meaning: Miloš Štědroň composed it.
          - target: Vznikla přímo pro kostnici.
            meaning: It was written for the ossuary.
  capuchin-crypt:
    name: Kapucínská hrobka
    englishName: Capuchin Crypt
    kind: Crypt
    scenario: museum
    position: [49.191, 16.6095]
    matchRadiusM: 40
    note: >-
      Dry air preserved the bodies of friars and benefactors under the Capuchin church. Speak softly and think twice before bringing small
      children.
    phrases:
      photograph-mummies:
        target: Můžu si ty mumie vyfotit?
        english: May I photograph the mummies?
        responses:
          - target: Jen bez blesku, prosím.
            meaning: Only without flash, please.
          - target: Radši ne, je to hrobka.
            meaning: Better not. It’s a tomb.
      where-baron-trenck-lie:
        target: Kde leží baron Trenck?
        english: Where does Baron Trenck lie?
        responses:
          - target: V kapli, v prosklené rakvi.
            meaning: In the chapel, in a glass-topped coffin.
          - target: Hned na začátku.
            meaning: Right at the start.
      why-friars-lie-bare:
        isSmallTalk: true
        target: Proč mniši leží na holé zemi?
        english: Why do the friars lie on the bare ground?
        responses:
          - target: Kvůli slibu chudoby.
            meaning: Because of their vow of poverty.
          - target: Měli jen jednu rakev pro všechny.
            meaning: They had one coffin for everyone.
      were-bodies-embalmed:
        isSmallTalk: true
        target: Byla ta těla balzamovaná?
        english: Were the bodies embalmed?
        responses:
          - target: Ne, vysušil je vzduch.
            meaning: No, the air dried them.
          - target: Ne, je to přirozené.
            meaning: No, it’s natural.
      what-inscription-above-friars:
        isSmallTalk: true
        target: Co znamená ten nápis nad mnichy?
        english: What does the inscription above the friars mean?
        responses:
          - target: Co jste vy, byli jsme i my.
            meaning: What you are, we once were.
          - target: Že jednou budeme jako oni.
            meaning: That one day we’ll be like them.
  old-town-hall:
    name: Stará radnice
    englishName: Old Town Hall
    kind: Town Hall
    scenario: museum
    position: [49.1931, 16.6087]
    matchRadiusM: 40
    note: >-
      Walk straight into the passage to see Brno’s dragon and wheel, and humour the locals by calling the crocodile “drak”. For the tower,
      ask for “věž” at the tourist office and expect stairs all the way.
    phrases:
      tower-tickets:
        target: Kde koupím lístek na radniční věž?
        english: Where do I buy a ticket for the town hall tower?
        responses:
          - target: Po schodech nahoru, tam je pokladna.
            meaning: Up the stairs. The ticket desk is there.
          - target: Věž je dnes bohužel zavřená.
            meaning: I’m afraid the tower is closed today.
      where-brno-clock-drop:
        target: Kde padají kuličky z brněnského orloje?
        english: Where does the Brno clock drop its marbles?
        responses:
          - target: Na náměstí Svobody.
            meaning: On Freedom Square.
          - target: Kousek odsud, v jedenáct.
            meaning: Near here, at eleven.
      brno-dragon-crocodile:
        isSmallTalk: true
        target: Ten brněnský drak je krokodýl?
        english: Is the Brno dragon a crocodile?
        responses:
          - target: Ano, ale neříkejte to nahlas.
            meaning: Yes, but don’t say it out loud.
          - target: Pro nás je to drak.
            meaning: To us it’s a dragon.
      why-pinnacle-portal-crooked:
        isSmallTalk: true
        target: Proč je ta věžička na portálu křivá?
        english: Why is the pinnacle on the portal crooked?
        responses:
          - target: Staviteli prý nezaplatili.
            meaning: They say the builder wasn’t paid.
          - target: Je to pomsta mistra Pilgrama.
            meaning: It’s Master Pilgram’s revenge.
      what-story-wheel:
        isSmallTalk: true
        target: Jaká pověst se váže k tomu kolu?
        english: What’s the legend of the wheel?
        responses:
          - target: Kolář ho za jediný den vyrobil a dokutálel do Brna.
            meaning: A wheelwright made it and rolled it to Brno in a single day.
          - target: Je z Lednice, šlo o sázku.
            meaning: It’s from Lednice. It was a bet.
  zelny-trh:
    name: Zelný trh
    englishName: Cabbage Market
    kind: Market
    scenario: market
    position: [49.1923, 16.609]
    matchRadiusM: 65
    note: >-
      Growers have sold produce on this sloping square for centuries, and locals call it Zelňák. Come in the morning and let the stallholder
      pick the fruit.
    phrases:
      those-apricots-from-south:
        target: Jsou ty meruňky z jižní Moravy?
        english: Are those apricots from South Moravia?
        responses:
          - target: Ano, od Pavlovic.
            meaning: Yes, from near Pavlovice.
          - target: Naše budou až v červenci.
            meaning: Ours won’t be ready until July.
      sauerkraut-here-cabbage-market:
        target: Seženu tady na Zelňáku kysané zelí?
        english: Can I get sauerkraut here at the Cabbage Market?
        responses:
          - target: Ano, ze sudu.
            meaning: Yes, from the barrel.
          - target: Zkuste paní u kašny.
            meaning: Try the lady by the fountain.
      where-entrance-labyrinth-under:
        target: Kde je vchod do labyrintu pod trhem?
        english: Where’s the entrance to the labyrinth under the market?
        responses:
          - target: V dolní části náměstí.
            meaning: On the lower side of the square.
          - target: Tamhle, kde je ta cedule.
            meaning: Over there, by that sign.
      shall-meet-parnas-fountain:
        target: Sejdeme se u kašny Parnas?
        english: Shall we meet at the Parnas fountain?
        responses:
          - target: Dobře, uprostřed trhu.
            meaning: Fine, in the middle of the market.
          - target: Radši u Mozarta před Redutou.
            meaning: Better by Mozart, outside the Reduta.
  mendel-museum:
    name: Mendelovo muzeum
    englishName: Mendel Museum
    scenario: museum
    position: [49.191, 16.5935]
    note: >-
      Gregor Mendel worked out the laws of heredity in this Augustinian abbey. Ask at the museum desk about the basilica and library, which
      are arranged separately. Friars still live here, so leave unmarked doors alone.
    phrases:
      abbey-tour:
        target: Dá se jít i na prohlídku opatství?
        english: Can I take a tour of the abbey too?
        responses:
          - target: Ano, ale musíte se objednat.
            meaning: Yes, but you have to book.
          - target: Dnes je otevřené jen muzeum.
            meaning: Only the museum is open today.
      where-did-mendel-grow:
        target: Kde Mendel pěstoval hrách?
        english: Where did Mendel grow his peas?
        responses:
          - target: Na zahradě před muzeem.
            meaning: In the garden outside the museum.
          - target: Venku a ve skleníku.
            meaning: Outdoors and in the greenhouse.
      his-own-microscope:
        isSmallTalk: true
        target: Máte jeho vlastní mikroskop?
        english: Do you have his own microscope?
        responses:
          - target: Ano, ve vitríně.
            meaning: Yes, in the display case.
          - target: Ano, i jeho brýle.
            meaning: Yes, and his spectacles.
      his-bee-house-still:
        isSmallTalk: true
        target: Stojí ještě jeho včelín?
        english: Is his bee house still standing?
        responses:
          - target: Ano, na svahu za opatstvím.
            meaning: Yes, on the slope behind the abbey.
          - target: Ano, ale jen s průvodcem.
            meaning: Yes, but only with a guide.
      augustinians-still-live-abbey:
        isSmallTalk: true
        target: Žijí v opatství ještě augustiniáni?
        english: Do Augustinians still live in the abbey?
        responses:
          - target: Ano, malá komunita.
            meaning: Yes, a small community.
          - target: Ano, slouží v bazilice.
            meaning: Yes, they serve in the basilica.
  bunker-10z:
    name: Kryt 10-Z
    englishName: 10-Z Bunker
    kind: Bunker
    scenario: museum
    position: [49.1938, 16.6043]
    matchRadiusM: 60
    note: >-
      This once-secret shelter was dug into the Špilberk hill and fitted out for nuclear war. Take the map and a warm layer.
    phrases:
      where-telephone-exchange:
        target: Kde je telefonní ústředna?
        english: Where is the telephone exchange?
        responses:
          - target: Jděte podle čísel v plánku.
            meaning: Follow the numbers on the plan.
          - target: Za strojovnou.
            meaning: Beyond the machine room.
      try-gas-mask:
        target: Můžu si zkusit plynovou masku?
        english: Can I try on a gas mask?
        responses:
          - target: Jen ty, co leží volně.
            meaning: Only the ones left out.
          - target: Tyhle jsou exponáty.
            meaning: These are exhibits.
      who-was-shelter-meant:
        isSmallTalk: true
        target: Pro koho byl ten kryt určený?
        english: Who was the shelter meant for?
        responses:
          - target: Pro vedení města a kraje.
            meaning: The city and regional leadership.
          - target: Pro pět set vybraných lidí.
            meaning: Five hundred chosen people.
      how-long-people-survive:
        isSmallTalk: true
        target: Jak dlouho by se tu dalo přežít?
        english: How long could people survive here?
        responses:
          - target: Jen pár dní.
            meaning: Only a few days.
          - target: Dokud by vydržela nafta.
            meaning: As long as the diesel lasted.
  vida:
    name: VIDA! science centrum
    kind: Science Centre
    scenario: attraction
    position: [49.1864, 16.584]
    matchRadiusM: 100
    note: >-
      This hands-on science centre stands beside the exhibition grounds. Ask for show times on arrival, as they are usually in Czech.
    phrases:
      when-experiment-show-start:
        answerInput: time
        target: Kdy začíná představení s pokusy?
        english: When does the experiment show start?
        responses:
          - target: Za půl hodiny v divadle vědy.
            meaning: In half an hour, in the science theatre.
          - target: Dnes už bylo poslední.
            meaning: The last one has finished today.
      where-set-off-tornado:
        target: Kde si můžeme spustit tornádo?
        english: Where can we set off the tornado?
        responses:
          - target: V části Planeta.
            meaning: In the Planet section.
          - target: Dole, uvidíte tu páru.
            meaning: Downstairs. You’ll see the vapour.
      children-get-wet-water:
        target: Namočí se děti u vodního modelu?
        english: Will the children get wet at the water exhibit?
        responses:
          - target: Skoro určitě.
            meaning: Almost certainly.
          - target: Vyhrňte jim rukávy.
            meaning: Roll up their sleeves.
      experiment-instructions-english-too:
        target: Jsou návody k pokusům i anglicky?
        english: Are the experiment instructions in English too?
        responses:
          - target: Ano, u každého exponátu.
            meaning: Yes, at every exhibit.
          - target: Ano, a kolegové rádi poradí.
            meaning: Yes, and the staff are glad to help.
  applied-arts:
    name: Uměleckoprůmyslové muzeum
    englishName: Museum of Applied Arts
    scenario: museum
    position: [49.1943, 16.6048]
    matchRadiusM: 50
    note: >-
      The Moravian Gallery’s design museum shows Czech glass, porcelain and fashion. Ask which displays are free before paying.
    phrases:
      where-open-store-glass:
        target: Kde je otevřený depozitář skla?
        english: Where is the open storeroom for the glass collection?
        responses:
          - target: O patro výš.
            meaning: One floor up.
          - target: Vedle porcelánu.
            meaning: Next to the porcelain.
      sutnar-designs:
        target: Máte tu Sutnarovy návrhy?
        english: Do you have Sutnar’s designs?
        responses:
          - target: Ano, hlavně nádobí.
            meaning: Yes, mainly tableware.
          - target: Najdete je u funkcionalismu.
            meaning: You’ll find them with the functionalism.
      jurkovic-villa-part-gallery:
        target: Patří k vám i Jurkovičova vila?
        english: Is the Jurkovič Villa part of your gallery?
        responses:
          - target: Ano, ale je v Žabovřeskách.
            meaning: Yes, but it’s in Žabovřesky.
          - target: Ano, tam se objednejte předem.
            meaning: Yes. Book ahead for that.
      robot-really-make-coffee:
        isSmallTalk: true
        target: Dělá v kavárně kávu opravdu robot?
        english: Does a robot really make the coffee in the café?
        responses:
          - target: Ano, můžete se dívat.
            meaning: Yes, you can watch.
          - target: Dnes má volno.
            meaning: It has the day off.
  moravian-museum:
    name: Moravské zemské muzeum
    englishName: Moravian Museum
    scenario: museum
    position: [49.1917, 16.6084]
    matchRadiusM: 40
    note: >-
      The Dietrichstein Palace tells Moravia’s story from the mammoth hunters onwards. The museum has several sites, so check that you are
      at the right one.
    phrases:
      where-jewellery-from-great:
        target: Kde jsou šperky z Velké Moravy?
        english: Where is the jewellery from Great Moravia?
        responses:
          - target: V archeologické expozici.
            meaning: In the archaeology display.
          - target: Ta část se teď upravuje.
            meaning: That part is being rearranged.
      big-mammoth-here:
        target: Je ten velký mamut tady?
        english: Is the big mammoth here?
        responses:
          - target: Ne, v pavilonu Anthropos.
            meaning: No, in the Anthropos Pavilion.
          - target: Ten je v Pisárkách, jeďte tramvají.
            meaning: That’s in Pisárky. Take the tram.
      run-janacek-house-too:
        target: Spravujete i Janáčkův domek?
        english: Do you run Janáček’s house too?
        responses:
          - target: Ano, ve Smetanově ulici.
            meaning: Yes, on Smetanova Street.
          - target: Ano, má vlastní vstupné.
            meaning: Yes, it has its own ticket.
      venus-vestonice-real-one:
        isSmallTalk: true
        target: Je ta Věstonická venuše originál?
        english: Is that Venus of Věstonice the original?
        responses:
          - target: Běžně ukazujeme kopii.
            meaning: We normally show a copy.
          - target: Originál je v trezoru.
            meaning: The original is in the safe.
  janacek-theatre:
    name: Janáčkovo divadlo
    englishName: Janáček Theatre
    kind: Theatre
    scenario: attraction
    position: [49.1986, 16.6107]
    note: >-
      Brno’s 1960s opera house is the home of Janáček’s works. Dress smartly and use the cloakroom.
    phrases:
      anything-by-janacek-week:
        target: Dáváte tento týden něco od Janáčka?
        english: Is anything by Janáček on this week?
        responses:
          - target: V pátek Její pastorkyňu.
            meaning: Jenůfa on Friday.
          - target: Ne, tento týden je balet.
            meaning: No, it’s ballet this week.
      cunning-little-vixen-suitable:
        target: Je Liška Bystrouška vhodná pro děti?
        english: Is The Cunning Little Vixen suitable for children?
        responses:
          - target: Pro školáky ano.
            meaning: For school-age children, yes.
          - target: Ano, ale konec je smutný.
            meaning: Yes, but the ending is sad.
      when-janacek-festival-held:
        target: Kdy se koná festival Janáček Brno?
        english: When is the Janáček Brno festival held?
        responses:
          - target: Na podzim, každý druhý rok.
            meaning: In autumn, every other year.
          - target: Program najdete tady.
            meaning: You’ll find the programme here.
      fountain-outside-lit-after:
        isSmallTalk: true
        target: Svítí ta fontána venku i po představení?
        english: Is the fountain outside still lit after the performance?
        responses:
          - target: V létě ano.
            meaning: In summer, yes.
          - target: Přes zimu je vypnutá.
            meaning: It’s switched off for the winter.
  veveri:
    name: Hrad Veveří
    englishName: Veveří Castle
    kind: Castle
    scenario: museum
    position: [49.2567, 16.4615]
    matchRadiusM: 180
    note: >-
      This sprawling royal castle stands above the reservoir that locals call “Prýgl”. If you came by boat, note the last sailing before you
      climb the steep path. Ask at the ticket desk when the next palace tour leaves, and explore the courtyards while you wait.
    phrases:
      when-last-boat-bystrc:
        answerInput: time
        target: Kdy jede poslední loď do Bystrce?
        english: When is the last boat to Bystrc?
        responses:
          - target: Jízdní řád visí u brány.
            meaning: The timetable is by the gate.
          - target: Už odjela, musíte autobusem.
            meaning: It’s gone. You’ll need the bus.
      where-chapel-mother-god:
        target: Kde stojí kaple Matky Boží?
        english: Where is the Chapel of the Mother of God?
        responses:
          - target: Kousek za hradem u silnice.
            meaning: Just beyond the castle, by the road.
          - target: Deset minut pěšky odsud.
            meaning: Ten minutes’ walk from here.
      cross-reservoir-by-footbridge:
        target: Dá se přejít přes přehradu po lávce?
        english: Can I cross the reservoir by the footbridge?
        responses:
          - target: Ano, je přímo pod hradem.
            meaning: Yes, it’s right below the castle.
          - target: Ano, vede tam značená cesta.
            meaning: Yes, a marked path leads there.
      did-churchill-really-stay:
        isSmallTalk: true
        target: Opravdu tu pobýval Churchill?
        english: Did Churchill really stay here?
        responses:
          - target: Ano, i na svatební cestě.
            meaning: Yes, even on his honeymoon.
          - target: Ano, jezdil sem na lov.
            meaning: Yes, he came here to shoot.
  main-station:
    name: Brno hlavní nádraží
    englishName: Brno Main Station
    scenario: train_station
    position: [49.1906, 16.6128]
    matchRadiusM: 200
    note: >-
      Trams stop directly outside this old, crowded station. Platforms five and six lie well off to one side, so allow extra time.
    phrases:
      which-way-platforms-five:
        target: Kudy na páté a šesté nástupiště?
        english: Which way to platforms five and six?
        responses:
          - target: Na konec prvního a dál.
            meaning: To the end of platform one and beyond.
          - target: Jsou stranou, pospěšte si.
            meaning: They’re off to the side. Hurry.
      which-train-moravian-karst:
        target: Kterým vlakem do Moravského krasu?
        english: Which train for the Moravian Karst?
        responses:
          - target: Do Blanska, pak autobusem.
            meaning: To Blansko, then by bus.
          - target: Osobním, jede každou chvíli.
            meaning: The stopping train. It’s frequent.
      vienna-train-go-via:
        target: Jede vlak do Vídně přes Břeclav?
        english: Does the Vienna train go via Břeclav?
        responses:
          - target: Ano, bez přestupu.
            meaning: Yes, with no change.
          - target: Ano, v Břeclavi jste za půl hodiny.
            meaning: Yes, you’re in Břeclav in half an hour.
      which-tram-salina-brno:
        answerInput: number
        target: Která šalina jede na Českou?
        english: Which tram, or “šalina” in Brno, goes to Česká?
        responses:
          - target: Třeba čtyřka.
            meaning: The four, for one.
          - target: To dojdete za deset minut.
            meaning: You can walk it in ten minutes.
  airport:
    name: Letiště Brno-Tuřany
    englishName: Brno Airport
    scenario: airport
    position: [49.1535, 16.6925]
    matchRadiusM: 1000
    note: >-
      Locals call this small airport “Tuřany”. For town, take the city bus outside to “hlavní nádraží”, the main station, and tap a bank
      card on the reader as you board. Flights are few, so order a taxi ahead if you need one.
    phrases:
      bus-from-turany-main:
        target: Jede z Tuřan autobus na hlavní nádraží?
        english: Is there a bus from Tuřany to the main station?
        responses:
          - target: Ano, staví před terminálem.
            meaning: Yes, it stops outside the terminal.
          - target: Ano, v noci jede noční linka.
            meaning: Yes, with a night route after hours.
      checking-stansted-flight-yet:
        target: Odbavujete už let na Stansted?
        english: Are you checking in the Stansted flight yet?
        responses:
          - target: Ano, u těchhle přepážek.
            meaning: Yes, at these desks.
          - target: Ještě ne, až dvě hodiny před odletem.
            meaning: Not yet. Two hours before departure.
      just-tap-card-bus:
        target: Můžu v tom autobuse jen pípnout kartou?
        english: Can I just tap my card on that bus?
        responses:
          - target: Ano, jako v celém Brně.
            meaning: Yes, as everywhere in Brno.
          - target: Ano, hned po nástupu.
            meaning: Yes, as soon as you board.
      austerlitz-battlefield-far-from:
        target: Je odsud daleko slavkovské bojiště?
        english: Is the Austerlitz battlefield far from here?
        responses:
          - target: Autem čtvrt hodiny.
            meaning: A quarter of an hour by car.
          - target: Ne, ale přímý autobus nejede.
            meaning: No, but there’s no direct bus.
  zvonarka:
    name: Autobusové nádraží Zvonařka
    englishName: Zvonařka Bus Station
    scenario: metro_bus
    position: [49.1858, 16.617]
    matchRadiusM: 130
    note: >-
      Regional and some long-distance buses leave from under this great flat roof. Others use the stands by the Grandhotel, so read your
      ticket carefully.
    phrases:
      coach-go-from-here:
        target: Jede můj autobus odsud, nebo od Grandu?
        english: Does my coach go from here or from the Grand?
        responses:
          - target: Odsud ze Zvonařky.
            meaning: From here at Zvonařka.
          - target: Od Grandu, to je za nádražím.
            meaning: From the Grand, beyond the railway station.
      reach-trains-through-vankovka:
        target: Projdu k vlaku přes Vaňkovku?
        english: Can I reach the trains through the Vaňkovka centre?
        responses:
          - target: Ano, po lávce a pořád rovně.
            meaning: Yes, over the footbridge and straight on.
          - target: V noci ji musíte obejít.
            meaning: At night you have to go round it.
      where-znojmo-bus-go:
        target: Odkud to jede do Znojma?
        english: Where does the Znojmo bus go from?
        responses:
          - target: Z těch stanovišť uprostřed.
            meaning: From the stands in the middle.
          - target: Najdu vám to v jízdním řádu.
            meaning: I’ll look it up in the timetable.
      how-many-zones-slavkov:
        answerInput: number
        target: Kolik zón je to do Slavkova?
        english: How many zones is it to Slavkov?
        responses:
          - target: Řidič vám to spočítá.
            meaning: The driver will work it out.
          - target: Stačí říct, kam jedete.
            meaning: Just say where you’re going.
  pegas:
    name: Pivnice Pegas
    scenario: beer_hall
    position: [49.1962, 16.6071]
    matchRadiusM: 35
    note: >-
      One of Moravia’s first modern brewpubs has its coppers in the panelled taproom. Ask “Je tu volno?” before joining a long table. Order
      the house beer by type: “světlé” is pale, “tmavé” dark and “pšeničné” wheat.
    phrases:
      pegas-wheat-beer-today:
        target: Máte dnes pšeničného Pegase?
        english: Is the Pegas wheat beer on today?
        responses:
          - target: Ano, s citronem?
            meaning: Yes, with lemon?
          - target: Došel, je jen ležák.
            meaning: It’s run out. There’s only lager.
      how-strong-gold:
        target: Jak silný je váš Gold?
        english: How strong is your Gold?
        responses:
          - target: Je to šestnáctka.
            meaning: It’s a sixteen-degree.
          - target: Dost, začněte malým.
            meaning: Quite. Start with a small one.
      stay-night-above-pub:
        target: Dá se nad pivnicí i přespat?
        english: Can you stay the night above the pub?
        responses:
          - target: Ano, máme hotel.
            meaning: Yes, we have a hotel.
          - target: Zeptejte se vedle na recepci.
            meaning: Ask at reception next door.
      brewed-right-those-coppers:
        isSmallTalk: true
        target: Vaří se přímo v těch měděných kotlích?
        english: Is it brewed right in those coppers?
        responses:
          - target: Ano, tady v sále.
            meaning: Yes, here in the hall.
          - target: Ano, ráno to tu voní.
            meaning: Yes, you can smell it in the morning.
  stopkova:
    name: Stopkova plzeňská pivnice
    scenario: beer_hall
    position: [49.1959, 16.6067]
    matchRadiusM: 35
    note: >-
      Behind a decorated façade on Česká, this old pub is devoted to Pilsner. Tell the waiter whether you want to eat or only drink.
    phrases:
      room-downstairs-stopka-taproom:
        target: Máte místo dole ve výčepu?
        english: Do you have room downstairs in the taproom?
        responses:
          - target: U vysokého stolu.
            meaning: At a high table.
          - target: Jen nahoře v restauraci.
            meaning: Only upstairs in the restaurant.
      pour-pilsner-three-ways:
        target: Natočíte mi plzeň na tři způsoby?
        english: Could you pour me Pilsner three ways?
        responses:
          - target: Hladinku, šnyt a mlíko?
            meaning: The classic, the short and the all-foam?
          - target: Ano, ale postupně.
            meaning: Yes, but one at a time.
      moravian-sparrow-roast-pork:
        target: Dám si moravského vrabce.
        english: I’ll have the “Moravian sparrow” roast pork.
        responses:
          - target: Se zelím a knedlíkem?
            meaning: With cabbage and dumplings?
          - target: Dnes není, máme žebra.
            meaning: Not today. We have ribs.
      who-was-mr-stopka:
        isSmallTalk: true
        target: Kdo byl pan Stopka?
        english: Who was Mr Stopka?
        responses:
          - target: Hostinský, který to tu proslavil.
            meaning: The landlord who made the place famous.
          - target: Majitel před sto lety.
            meaning: The owner a century ago.
  bar-ktery-neexistuje:
    name: Bar, který neexistuje
    englishName: The Bar That Doesn’t Exist
    scenario: bar
    position: [49.196, 16.6098]
    matchRadiusM: 35
    note: >-
      The “bar that doesn’t exist” is known for its towering wall of bottles and inventive cocktails. Wait to be seated, and book at
      weekends.
    phrases:
      pick-rum-from-very:
        target: Vyberete mi rum z té nejvyšší police?
        english: Would you pick me a rum from the very top shelf?
        responses:
          - target: Sladší, nebo suchý?
            meaning: Sweeter or dry?
          - target: Do jaké ceny?
            meaning: Up to what price?
      which-cocktail-goes-burger:
        target: Který koktejl se hodí k vašemu burgeru?
        english: Which cocktail goes with your burger?
        responses:
          - target: Něco s bourbonem.
            meaning: Something with bourbon.
          - target: Zkuste tenhle, je svěží.
            meaning: Try this one. It’s refreshing.
      how-many-bottles-wall:
        isSmallTalk: true
        target: Kolik lahví je na té stěně?
        english: How many bottles are on that wall?
        responses:
          - target: Několik set.
            meaning: Several hundred.
          - target: Už to nepočítáme.
            meaning: We’ve stopped counting.
      why-bar-not-exist:
        isSmallTalk: true
        target: Proč se jmenujete Bar, který neexistuje?
        english: Why are you called the Bar That Doesn’t Exist?
        responses:
          - target: Takový v Brně dlouho chyběl.
            meaning: Brno long lacked one like it.
          - target: To vám povím u drinku.
            meaning: I’ll tell you over a drink.
  grandhotel:
    name: Grandhotel Brno
    scenario: hotel
    position: [49.1926, 16.6133]
    matchRadiusM: 50
    note: >-
      This nineteenth-century hotel faces the main station and a busy coach stop. Ask for a room away from the trams if you sleep lightly.
    phrases:
      room-where-trams-heard:
        target: Máte pokoj, kde nejsou slyšet šaliny?
        english: Have you a room where the trams can’t be heard?
        responses:
          - target: Ano, na druhou stranu.
            meaning: Yes, on the other side.
          - target: Dám vám vyšší patro.
            meaning: I’ll give you a higher floor.
      where-exactly-coaches-stop:
        target: Kde přesně staví autobusy u Grandu?
        english: Where exactly do the coaches stop by the Grand?
        responses:
          - target: Hned přes ulici.
            meaning: Just across the street.
          - target: Naproti, pod tou střechou.
            meaning: Opposite, under that canopy.
      how-reach-exhibition-grounds:
        target: Jak se odsud dostanu na výstaviště?
        english: How do I reach the exhibition grounds from here?
        responses:
          - target: Jedničkou od nádraží.
            meaning: Tram one from the station.
          - target: Taxíkem za deset minut.
            meaning: Ten minutes by taxi.
      room-dearer-during-trade:
        target: Je během veletrhu pokoj dražší?
        english: Is the room dearer during a trade fair?
        responses:
          - target: Ano, a bývá plno.
            meaning: Yes, and we’re usually full.
          - target: Vaše cena se nemění.
            meaning: Your rate won’t change.
