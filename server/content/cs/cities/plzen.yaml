name: Plzeň
countryCode: CZ
position: [49.7475, 13.3776]
radiusKm: 12
venues:
  prazdroj:
    name: Plzeňský Prazdroj
    englishName: Pilsner Urquell Brewery
    kind: Brewery
    scenario: attraction
    position: [49.7475, 13.3875]
    matchRadiusM: 250
    note: >-
      Pilsner lager was first brewed here in 1842. Book an English tour at the visitor centre inside the double gate, and take a jacket for
      the cellars.
    phrases:
      tour-meeting-point:
        target: Kde je sraz na prohlídku pivovaru?
        english: Where does the brewery tour meet?
        responses:
          - target: Tady v hale, průvodce vás zavolá.
            meaning: Here in the hall. The guide will call you.
          - target: Vaše skupina už odešla, zkusíme další.
            meaning: Your group has left. We’ll try the next one.
      taste-beer-straight-from:
        target: Ochutnáme pivo přímo z dubového sudu?
        english: Will we taste beer straight from the oak barrel?
        responses:
          - target: Ano, na konci ve sklepě.
            meaning: Yes, in the cellar at the end.
          - target: Ano, pokud je vám osmnáct.
            meaning: Yes, if you’re eighteen.
      how-cold-cellars:
        target: Kolik stupňů je ve sklepích?
        english: How cold is it in the cellars?
        responses:
          - target: Kolem pěti.
            meaning: Around five degrees.
          - target: Málo, a je tam mokro.
            meaning: Cold, and it’s wet.
      bottling-line-running-today:
        target: Je dnes stáčírna v provozu?
        english: Is the bottling line running today?
        responses:
          - target: Ano, uvidíte ji z ochozu.
            meaning: Yes, you’ll see it from the gallery.
          - target: Dnes stojí, čistí se.
            meaning: It’s stopped for cleaning today.
      coopers-still-work-here:
        isSmallTalk: true
        target: Pracují tu ještě bednáři?
        english: Do coopers still work here?
        responses:
          - target: Ano, máme vlastní.
            meaning: Yes, we have our own.
          - target: Ano, sudy dělají ručně.
            meaning: Yes, they make the barrels by hand.
  na-spilce:
    name: Na Spilce
    scenario: beer_hall
    position: [49.747, 13.3882]
    matchRadiusM: 45
    note: >-
      This huge restaurant occupies a former fermenting cellar inside the brewery. Tour groups arrive in waves, so ask the host for a table.
    phrases:
      one-pilsen-goulash:
        target: Jednou plzeňský guláš.
        english: One Pilsen goulash.
        responses:
          - target: S knedlíky, nebo s bramboráčky?
            meaning: With dumplings or potato pancakes?
          - target: Je trochu ostrý, nevadí?
            meaning: It’s a bit spicy. Is that all right?
      beer-same-as-cellar:
        target: Máte stejné pivo jako ve sklepě na prohlídce?
        english: Is your beer the same as in the cellar on the tour?
        responses:
          - target: To z dubového sudu je jen tam.
            meaning: The oak-barrel one is only there.
          - target: Máme tankové, úplně čerstvé.
            meaning: We have tank beer, completely fresh.
      hold-table-until-tour:
        target: Podržíte nám stůl, než skončí exkurze?
        english: Could you hold a table until our tour ends?
        responses:
          - target: Ano, v kolik končíte?
            meaning: Yes, when do you finish?
          - target: Není třeba, místa je dost.
            meaning: No need. There’s plenty of room.
      what-word-spilka-mean:
        isSmallTalk: true
        target: Co znamená slovo spilka?
        english: What does the word “spilka” mean?
        responses:
          - target: Místo, kde pivo kvasí.
            meaning: The place where beer ferments.
          - target: Kvasný sklep, právě v něm sedíte.
            meaning: A fermenting cellar. You’re sitting in one.
  cathedral:
    name: St Bartholomew’s Cathedral
    localName: Katedrála svatého Bartoloměje
    kind: Cathedral
    scenario: place_of_worship
    position: [49.7475, 13.3776]
    matchRadiusM: 60
    note: >-
      The Gothic cathedral has the tallest church spire in the country. Ask for the “věž”, which has its own entrance and about three
      hundred steep steps. Outside at the back, wait your turn to touch the worn little angel on the grille and make a wish.
    phrases:
      where-little-angel-touch:
        target: Kde je andělíček pro štěstí?
        english: Where’s the little angel you touch for luck?
        responses:
          - target: Venku na mříži vzadu.
            meaning: Outside, on the grille at the back.
          - target: Poznáte ho, je celý ohmataný.
            meaning: You’ll know it. It’s worn shiny.
      pilsen-madonna-high-altar:
        target: Je Plzeňská madona na hlavním oltáři?
        english: Is the Pilsen Madonna on the high altar?
        responses:
          - target: Ano, uprostřed.
            meaning: Yes, in the centre.
          - target: Ano, je z opuky.
            meaning: Yes, she’s carved from marlstone.
      see-alps-from-tower:
        isSmallTalk: true
        target: Jsou z věže vidět Alpy?
        english: Can you see the Alps from the tower?
        responses:
          - target: Jen zcela výjimečně.
            meaning: Only very rarely.
          - target: Spíš Šumava.
            meaning: More likely Šumava.
      what-gold-fountains-square:
        isSmallTalk: true
        target: Co představují zlaté kašny na náměstí?
        english: What do the gold fountains on the square represent?
        responses:
          - target: Anděla, velblouda a chrtici.
            meaning: An angel, a camel and a greyhound.
          - target: Postavy z městského znaku.
            meaning: Figures from the city’s arms.
  great-synagogue:
    name: Velká synagoga
    englishName: Great Synagogue
    kind: Synagogue
    scenario: place_of_worship
    position: [49.7467, 13.3729]
    matchRadiusM: 50
    note: >-
      One of the largest synagogues in Europe now hosts exhibitions and concerts, but it is still a sacred building. Dress modestly, and
      plan around the Sabbath and Jewish holidays. Ask at the desk about the “Stará synagoga”, hidden in a courtyard nearby.
    phrases:
      may-go-up-women:
        target: Můžu na ženskou galerii k varhanám?
        english: May I go up to the women’s gallery and organ?
        responses:
          - target: Ano, je tam výstava.
            meaning: Yes, there’s an exhibition there.
          - target: Ano, schody jsou u vchodu.
            meaning: Yes, the stairs are by the entrance.
      where-find-old-synagogue:
        target: Kde najdu Starou synagogu?
        english: Where will I find the Old Synagogue?
        responses:
          - target: Ve dvoře ve Smetanových sadech.
            meaning: In a courtyard off Smetanovy sady.
          - target: Pět minut odsud, je schovaná.
            meaning: Five minutes away. It’s hidden.
      really-second-largest-europe:
        isSmallTalk: true
        target: Je opravdu druhá největší v Evropě?
        english: Is it really the second largest in Europe?
        responses:
          - target: Ano, po budapešťské.
            meaning: Yes, after Budapest’s.
          - target: Uvádí se to tak.
            meaning: That’s how it’s usually described.
      how-did-synagogue-survive:
        isSmallTalk: true
        target: Jak synagoga přežila válku?
        english: How did the synagogue survive the war?
        responses:
          - target: Sloužila jako sklad.
            meaning: It was used as a warehouse.
          - target: Stála moc blízko jiných domů.
            meaning: It stood too close to other houses.
  brewery-museum:
    name: Pivovarské muzeum
    englishName: Brewery Museum
    scenario: museum
    position: [49.749, 13.3808]
    matchRadiusM: 35
    note: >-
      The museum occupies a medieval brewing house, and tours of the town’s underground passages start here too. Keep your ticket in case it
      includes a beer.
    phrases:
      historic-underground-tour-start:
        target: Začíná tady prohlídka historického podzemí?
        english: Does the historic underground tour start here?
        responses:
          - target: Ano, tady dostanete helmu.
            meaning: Yes, you get your helmet here.
          - target: Ano, ale potřebujete jiný lístek.
            meaning: Yes, but you need a different ticket.
      where-use-beer-voucher:
        target: Kde uplatním poukaz na pivo?
        english: Where do I use the beer voucher?
        responses:
          - target: Vedle v šenku.
            meaning: In the tavern next door.
          - target: Podniky jsou napsané vzadu.
            meaning: The pubs are listed on the back.
      model-steam-brewery-work:
        isSmallTalk: true
        target: Funguje ten model parního pivovaru?
        english: Does the model steam brewery work?
        responses:
          - target: Ano, uvaří třicet litrů.
            meaning: Yes, it can brew thirty litres.
          - target: Funguje, ale nepouštíme ho.
            meaning: It does, but we don’t run it.
      what-was-brewing-right:
        isSmallTalk: true
        target: Co bylo právo várečné?
        english: What was the brewing right?
        responses:
          - target: Právo měšťanů vařit pivo.
            meaning: The burghers’ right to brew beer.
          - target: Vázalo se k domu, měl ho i tenhle.
            meaning: It went with a house, and this one had it.
  na-parkanu:
    name: Šenk Na Parkánu
    scenario: beer_hall
    position: [49.7492, 13.3812]
    matchRadiusM: 30
    note: >-
      The tavern beside the Brewery Museum is known for unfiltered Pilsner Urquell. Ask for it by name, or you may get the ordinary one.
    phrases:
      one-unfiltered-pilsner:
        target: Jednu nefiltrovanou plzeň.
        english: One unfiltered Pilsner.
        responses:
          - target: Dobrá volba.
            meaning: Good choice.
          - target: Moment, měníme tank.
            meaning: One moment, we’re changing the tank.
      accept-museum-voucher:
        target: Berete poukaz z muzea?
        english: Do you accept the museum voucher?
        responses:
          - target: Ano, je na malé pivo.
            meaning: Yes, it’s for a small beer.
          - target: Ano, dejte mi ho hned.
            meaning: Yes, give it to me now.
      how-differ-from-filtered:
        target: V čem se liší od té filtrované?
        english: How does it differ from the filtered one?
        responses:
          - target: Je kalná a plnější.
            meaning: It’s cloudy and fuller.
          - target: Zůstávají v ní kvasnice.
            meaning: The yeast stays in it.
      sit-outside-by-town:
        target: Dá se sedět venku u hradeb?
        english: Can we sit outside by the town walls?
        responses:
          - target: Ano, na terase.
            meaning: Yes, on the terrace.
          - target: Až bude tepleji.
            meaning: When it’s warmer.
  techmania:
    name: Techmania Science Center
    kind: Science Centre
    scenario: attraction
    position: [49.7405, 13.362]
    matchRadiusM: 130
    note: >-
      Hands-on science fills old Škoda factory halls, with a planetarium next door. Reserve a planetarium slot when you arrive.
    phrases:
      planetarium-included:
        target: Je planetárium v ceně?
        english: Is the planetarium included?
        responses:
          - target: Ano, ale vyberte si čas.
            meaning: Yes, but choose a time.
          - target: Dnešní projekce jsou plné.
            meaning: Today’s screenings are full.
      where-skoda-locomotives:
        target: Kde stojí lokomotivy ze Škodovky?
        english: Where are the Škoda locomotives?
        responses:
          - target: Vzadu v hlavní hale.
            meaning: At the back of the main hall.
          - target: Hned vedle trolejbusu.
            meaning: Right next to the trolleybus.
      david-cerny-entropa-still:
        target: Je tu pořád Entropa od Davida Černého?
        english: Is David Černý’s Entropa still here?
        responses:
          - target: Podívejte se na stěnu haly.
            meaning: Look at the wall of the hall.
          - target: Zeptám se, jestli není zapůjčená.
            meaning: I’ll ask whether it’s on loan.
      when-show-electricity-experiments:
        answerInput: time
        target: Kdy předvádíte pokusy s elektřinou?
        english: When do you show the electricity experiments?
        responses:
          - target: Ve dvě, na pódiu.
            meaning: At two, on the stage.
          - target: Dnes máme tekutý dusík.
            meaning: Today it’s liquid nitrogen.
  puppet-museum:
    name: Muzeum loutek
    englishName: Puppet Museum
    scenario: museum
    position: [49.747, 13.379]
    matchRadiusM: 35
    note: >-
      Plzeň is the home of the puppets Spejbl and Hurvínek. Handle only the marionettes in the play area.
    phrases:
      where-spejbl-hurvinek:
        target: Kde jsou Spejbl a Hurvínek?
        english: Where are Spejbl and Hurvínek?
        responses:
          - target: Ve druhém patře, v expozici Josefa Skupy.
            meaning: On the second floor, in the Josef Skupa display.
          - target: Nahoře, i s Máničkou.
            meaning: Upstairs, with Mánička.
      try-working-marionette:
        target: Můžeme si zkusit vodit marionetu?
        english: Can we try working a marionette?
        responses:
          - target: Ano, v herně.
            meaning: Yes, in the playroom.
          - target: Ano, ukážu vám jak.
            meaning: Yes, I’ll show you how.
      start-mechanical-theatre:
        target: Spustíte nám to mechanické divadlo?
        english: Would you start the mechanical theatre for us?
        responses:
          - target: Ano, posaďte se.
            meaning: Yes, take a seat.
          - target: Za chvilku, až přijdou ostatní.
            meaning: Shortly, when the others arrive.
      jiri-trnka-puppets-too:
        target: Máte i loutky Jiřího Trnky?
        english: Do you have Jiří Trnka’s puppets too?
        responses:
          - target: Ano, byl to plzeňský rodák.
            meaning: Yes, he was born in Plzeň.
          - target: Několik, z jeho začátků.
            meaning: A few, from his early days.
  patton:
    name: Patton Memorial Pilsen
    scenario: museum
    position: [49.75, 13.3736]
    matchRadiusM: 70
    note: >-
      This small museum records the city’s liberation by the US Army in May 1945. Tell the attendant if a relative served here, as veterans’
      families are warmly received. Ask before photographing the personal keepsakes, many of them soldiers’ gifts.
    phrases:
      where-thank-america-monument:
        target: Kde stojí pomník Díky, Ameriko?
        english: Where is the Thank You, America monument?
        responses:
          - target: Na konci Americké třídy.
            meaning: At the end of Americká Avenue.
          - target: Deset minut odsud, za divadlem.
            meaning: Ten minutes away, beyond the theatre.
      when-liberation-festival:
        target: Kdy jsou Slavnosti svobody?
        english: When is the Liberation Festival?
        responses:
          - target: Začátkem května.
            meaning: At the start of May.
          - target: Kolem šestého května, i s konvojem.
            meaning: Around the sixth of May, with a convoy.
      relative-served-here:
        target: Můj dědeček osvobozoval Plzeň. Máte něco o jeho jednotce?
        english: My grandfather helped liberate Plzeň. Have you anything on his unit?
        responses:
          - target: Víte, u které divize sloužil?
            meaning: Do you know which division he served in?
          - target: Napište mi jeho jméno, zeptám se kolegy.
            meaning: Write down his name and I’ll ask a colleague.
      which-american-units-liberated:
        isSmallTalk: true
        target: Které americké jednotky osvobodily Plzeň?
        english: Which American units liberated Plzeň?
        responses:
          - target: Hlavně šestnáctá obrněná divize.
            meaning: Mainly the Sixteenth Armored Division.
          - target: Pomáhali i Belgičané.
            meaning: Belgians helped too.
      why-didn-patton-go:
        isSmallTalk: true
        target: Proč Patton nepokračoval do Prahy?
        english: Why didn’t Patton go on to Prague?
        responses:
          - target: Měl rozkaz zastavit.
            meaning: He had orders to stop.
          - target: Kvůli dohodě se Sověty.
            meaning: Because of an agreement with the Soviets.
  zoo:
    name: Zoo Plzeň
    englishName: Plzeň Zoo
    kind: Zoo
    scenario: attraction
    position: [49.758, 13.359]
    matchRadiusM: 400
    note: >-
      The zoo and botanical garden share a hillside with a dinosaur park. Decide at the gate whether you want the combined ticket.
    phrases:
      ticket-dinosaurs-too:
        target: Chtěli bychom lístky i do Dinoparku.
        english: We’d like tickets for the DinoPark too.
        responses:
          - target: Takže kombinované.
            meaning: So the combined ones.
          - target: Ten je přes zimu zavřený.
            meaning: That’s closed for the winter.
      where-bears-woodland-enclosure:
        target: Kde je lesní výběh medvědů?
        english: Where is the bears’ woodland enclosure?
        responses:
          - target: Nahoře na kopci.
            meaning: Up on the hill.
          - target: Nahoře, ale v zimě spí.
            meaning: At the top, but they sleep in winter.
      when-penguins-fed:
        answerInput: time
        target: Kdy se krmí tučňáci?
        english: When are the penguins fed?
        responses:
          - target: Odpoledne, čas je na tabuli.
            meaning: In the afternoon. The time is on the board.
          - target: Právě teď, běžte.
            meaning: Right now. Go on.
      which-way-japanese-garden:
        target: Kudy do japonské zahrady?
        english: Which way to the Japanese garden?
        responses:
          - target: Po hlavní cestě a pak nahoru.
            meaning: Along the main path, then up.
          - target: Označím vám ji v plánku.
            meaning: I’ll mark it on your plan.
  main-station:
    name: Plzeň hlavní nádraží
    englishName: Plzeň Main Station
    scenario: train_station
    position: [49.7433, 13.3883]
    matchRadiusM: 180
    note: >-
      The domed building sits between two groups of tracks, so check the “nástupiště”, the platform, before choosing a side. Ask for
      “Prazdroj” to be pointed to the brewery, a short walk north. On the tram, tap a bank card to buy your ticket.
    phrases:
      which-exit-brewery:
        target: Kterým východem k pivovaru?
        english: Which exit for the brewery?
        responses:
          - target: Směrem do centra, pak přes silnici.
            meaning: Towards the centre, then across the main road.
          - target: Tímhle, je to deset minut.
            meaning: This one. It’s ten minutes.
      express-go-right-through:
        target: Jede ten expres až do Mnichova?
        english: Does that express go right through to Munich?
        responses:
          - target: Ano, ale jen některé vozy.
            meaning: Yes, but only some carriages.
          - target: Ne, tenhle jede do Chebu.
            meaning: No, this one goes to Cheb.
      which-tram-goes-republic:
        answerInput: number
        target: Která tramvaj jede na náměstí Republiky?
        english: Which tram goes to Republic Square?
        responses:
          - target: Jednička i dvojka.
            meaning: Both one and two.
          - target: Zastávka je dole pod mostem.
            meaning: The stop is down under the bridge.
      want-go-sumava-zelezna:
        target: Chci na Šumavu, do Železné Rudy.
        english: I want to go to Šumava, to Železná Ruda.
        responses:
          - target: Jede se přes Klatovy.
            meaning: You go via Klatovy.
          - target: Na kterou zastávku? Jsou tři.
            meaning: Which stop? There are three.
  u-salzmannu:
    name: U Salzmannů
    scenario: beer_hall
    position: [49.7475, 13.3803]
    matchRadiusM: 35
    note: >-
      Plzeň’s oldest beer hall is named after the carter who first took Pilsner to Prague. Ask for “jednu plzeň” and you will get a
      half-litre; say “malou” for less. Book on days when Viktoria play at home.
    phrases:
      roast-duck-go-urquell:
        target: K plzni bych si dal pečenou kachnu. Máte ji?
        feminineForm: K plzni bych si dala pečenou kachnu. Máte ji?
        english: I’d like roast duck with my Pilsner. Do you have it?
        responses:
          - target: Ano, čtvrtku, nebo půlku?
            meaning: Yes, a quarter or a half?
          - target: Poslední porci.
            meaning: The last portion.
      full-after-viktoria-match:
        target: Bude tu po zápase Viktorky plno?
        english: Will it be full after the Viktoria match?
        responses:
          - target: Určitě, zamluvte si stůl.
            meaning: Definitely. Book a table.
          - target: Dnes hrají venku, bude klid.
            meaning: They’re away today, so it’ll be quiet.
      plzen-oldest-beer-hall:
        isSmallTalk: true
        target: Je tohle nejstarší plzeňská pivnice?
        english: Is this Plzeň’s oldest beer hall?
        responses:
          - target: Ano, jsme na to hrdí.
            meaning: Yes, we’re proud of it.
          - target: Ano, i když dům je přestavěný.
            meaning: Yes, though the house was rebuilt.
      what-was-salzmann-carter:
        isSmallTalk: true
        target: Čím se proslavil forman Salzmann?
        english: What was Salzmann the carter famous for?
        responses:
          - target: Dovezl první plzeň do Prahy.
            meaning: He took the first Pilsner to Prague.
          - target: Vozil pivo k Pinkasům.
            meaning: He carted beer to U Pinkasů.
  west-bohemian-museum:
    name: Západočeské muzeum
    englishName: West Bohemian Museum
    scenario: museum
    position: [49.7448, 13.3797]
    matchRadiusM: 55
    note: >-
      The grand main building is best known for the town armoury, kept together since the Middle Ages. Ask for the “zbrojnice” by name, as
      displays can be ticketed separately, and keep the ticket handy for the attendant on each floor.
    phrases:
      ticket-town-armoury-alone:
        target: Stačí mi lístek jen do městské zbrojnice.
        english: A ticket for the town armoury alone will do.
        responses:
          - target: Dobře, je v přízemí.
            meaning: Fine, it’s on the ground floor.
          - target: Celé muzeum je jen o málo dražší.
            meaning: The whole museum is only a little more.
      where-meissen-porcelain:
        target: Kde je míšeňský porcelán?
        english: Where is the Meissen porcelain?
        responses:
          - target: Nahoře v Jubilejním sále.
            meaning: Upstairs in the Jubilee Hall.
          - target: V expozici užitého umění.
            meaning: In the applied art display.
      sell-tickets-loos-interiors:
        target: Prodáváte vstupenky do Loosových interiérů?
        english: Do you sell tickets for the Loos interiors?
        responses:
          - target: Ne, ty má infocentrum.
            meaning: No, the tourist office has those.
          - target: Ne, rezervují se přes internet.
            meaning: No, they’re booked online.
      how-old-those-hook:
        isSmallTalk: true
        target: Jak staré jsou ty hákovnice?
        english: How old are those hook guns?
        responses:
          - target: Některé z doby husitů.
            meaning: Some date from Hussite times.
          - target: Přes pět set let.
            meaning: Over five hundred years.
