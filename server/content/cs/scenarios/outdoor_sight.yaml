note: >-
  Footpaths are marked by a red, blue, green or yellow stripe between two white ones, and signposts give kilometres rather than hours. Many
  historic gardens close at dusk and in winter. Keep to marked paths in reserves, check for ticks afterwards, and call 112 if you need
  rescuing.
sections:
  Parks and sights:
    keep-off-grass:
      speakerRole: staff
      target: Na trávník se nesmí.
      english: You can’t go on the grass.
      responses:
        - target: Promiňte, už jdeme.
          meaning: Sorry, we’re going.
        - target: Kde si můžeme sednout?
          meaning: Where can we sit?
    locking-gates:
      speakerRole: staff
      target: Za chvíli zamykáme.
      english: We’re locking up shortly.
      responses:
        - target: Kudy se jde ven?
          meaning: Which way is out?
        - target: V kolik ráno otevíráte?
          meaning: What time do you open in the morning?
    ask-free-entry:
      intent: ask_free_entry
      target: Je vstup zdarma?
      english: Is it free to go in?
      responses:
        - target: Ano, je volný.
          meaning: Yes, it’s free.
        - target: Ne, pokladna je u brány.
          meaning: No, the ticket office is by the gate.
    ask-monument:
      intent: ask_monument
      target: Co je to za památku?
      english: What is this monument?
      responses:
        - target: To je morový sloup.
          meaning: That’s a plague column.
        - target: To je pomník padlým.
          meaning: That’s a war memorial.
    ask-picnic:
      intent: ask_picnic
      target: Můžeme si tu udělat piknik?
      english: Can we have a picnic here?
      responses:
        - target: Ano, jen po sobě ukliďte.
          meaning: Yes, just tidy up afterwards.
        - target: Tady ne, až na louce.
          meaning: Not here. On the meadow.
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: Smějí sem psi?
      english: Are dogs allowed?
      responses:
        - target: Jen na vodítku.
          meaning: Only on a lead.
        - target: Ne, jen asistenční.
          meaning: No, only assistance dogs.
    ask-playground:
      intent: ask_playground
      target: Je tu dětské hřiště?
      english: Is there a playground?
      responses:
        - target: Ano, za rybníkem.
          meaning: Yes, beyond the pond.
        - target: Tady ne, ve vedlejším parku.
          meaning: Not here. In the next park.
    ask-shade-seat:
      intent: ask_shade_seat
      target: Můžu si tu někde sednout do stínu?
      english: Is there somewhere I can sit in the shade?
      responses:
        - target: Pod lipami jsou lavičky.
          meaning: There are benches under the lime trees.
        - target: Jen v altánu.
          meaning: Only in the pavilion.
    ask-refill-water:
      intent: ask_refill_water
      target: Kde si můžu doplnit vodu do lahve?
      english: Where can I fill my bottle?
      responses:
        - target: U vchodu je pítko.
          meaning: There’s a drinking fountain by the entrance.
        - target: Zeptejte se u stánku, tahle voda není pitná.
          meaning: Ask at the kiosk. This water isn’t drinkable.
  Views and photos:
    ask-best-view:
      intent: ask_best_view
      target: Odkud je nejlepší výhled?
      english: Where’s the best view?
      responses:
        - target: Z vyhlídky nahoře.
          meaning: From the viewpoint at the top.
        - target: Z druhého břehu.
          meaning: From the other bank.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: Můžete nás vyfotit?
      english: Could you take a photo of us?
      responses:
        - target: Jasně, stoupněte si k sobě.
          meaning: Sure, stand close together.
        - target: Je to tak dobré?
          meaning: Is that all right?
          answers:
            - target: Skvělé, děkuji.
              english: Great, thank you.
            - target: Ještě jednu, prosím.
              english: One more, please.
    ask-sunset-time:
      intent: ask_sunset_time
      target: V kolik zapadá slunce?
      english: What time is sunset?
      responses:
        - target: Kolem osmé.
          meaning: Around eight.
        - target: Už za půl hodiny.
          meaning: In just half an hour.
    ask-drone:
      intent: ask_drone
      target: Smím tu létat s dronem?
      english: May I fly a drone here?
      responses:
        - target: Ne, tady je to zakázané.
          meaning: No, it’s forbidden here.
        - target: Jen s povolením.
          meaning: Only with a permit.
  Walking and swimming:
    path-closed:
      speakerRole: staff
      target: Tudy neprojdete, cesta je uzavřená.
      english: You can’t get through this way. The path is closed.
      responses:
        - target: Kudy se to dá obejít?
          meaning: How can I get round it?
        - target: Děkuji, vrátíme se.
          meaning: Thank you, we’ll turn back.
    ask-trail-start:
      intent: ask_trail_start
      target: Kde ta cesta začíná?
      english: Where does the path start?
      responses:
        - target: U rozcestníku za parkovištěm.
          meaning: At the signpost behind the car park.
        - target: Tady, jděte po červené.
          meaning: Here. Follow the red markers.
    which-trail-marker:
      target: Po které značce mám jít?
      english: Which trail markers should I follow?
      responses:
        - target: Po modré, pak po žluté.
          meaning: The blue, then the yellow.
        - target: Pořád po zelené.
          meaning: The green all the way.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: Je ta trasa náročná?
      english: Is it a difficult walk?
      responses:
        - target: Ne, vede po rovině.
          meaning: No, it’s flat.
        - target: Je strmá, chce to pevné boty.
          meaning: It’s steep. You need sturdy shoes.
    ask-trail-length:
      intent: ask_trail_length
      target: Jak dlouhá je ta trasa?
      english: How long is the walk?
      responses:
        - target: Šest kilometrů, asi dvě hodiny.
          meaning: Six kilometres, about two hours.
        - target: Je to na celý den.
          meaning: It takes all day.
    ask-path-accessible:
      intent: ask_path_accessible
      target: Dá se tudy jet s invalidním vozíkem nebo s kočárkem?
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: Ano, je asfaltová.
          meaning: Yes, it’s tarmac.
        - target: Ne, jsou tam schody a kořeny.
          meaning: No, there are steps and roots.
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: Dá se tu bezpečně koupat?
      english: Is it safe to swim here?
      responses:
        - target: Ano, ale není tu plavčík.
          meaning: Yes, but there’s no lifeguard.
        - target: Teď ne, jsou tu sinice.
          meaning: Not now. There’s blue-green algae.
        - target: Ne, u jezu je to nebezpečné.
          meaning: No, it’s dangerous near the weir.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: '{loungers} a slunečník, prosím.'
      english: '{loungers} and a parasol, please.'
      slots: {loungers: loungers}
      responses:
        - target: Na celý den?
          meaning: For the whole day?
          answers:
            - target: Ano.
              english: Yes.
            - target: Jen na dvě hodiny.
              english: Just for two hours.
        - target: Všechno už je půjčené.
          meaning: Everything is already hired out.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: Uvízli jsme a potřebujeme záchranáře.
      english: We’re stuck and need rescuing.
      responses:
        - target: Je někdo zraněný?
          meaning: Is anyone hurt?
          answers:
            - target: Ano, a nemůže chodit.
              english: Yes, and they can’t walk.
            - target: Ne, nikdo.
              english: No, nobody.
        - target: Zůstaňte na místě a pošlete nám polohu.
          meaning: Stay where you are and send us your location.
    ask-lifeguard:
      intent: ask_lifeguard
      target: Je tady plavčík?
      english: Is there a lifeguard here?
      responses:
        - target: Ano, do šesti.
          meaning: Yes, until six.
        - target: Ne, koupání je na vlastní nebezpečí.
          meaning: No, you swim at your own risk.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Držte si prosím psa.
      english: Please hold on to your dog.
      responses:
        - target: Promiňte, dám ho na vodítko.
          meaning: Sorry, I’ll put him on the lead.
        - target: Nebojte se, držím ho.
          meaning: Don’t worry, I’ve got him.
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      target: Můžu si tady půjčit vybavení?
      english: Can I hire the equipment here?
      responses:
        - target: Ano, za pět set korun na den.
          meaning: Yes, for five hundred crowns a day.
        - target: Půjčovnu tu nemáme.
          meaning: We have no hire shop here.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: Je to vhodné pro začátečníky?
      english: Is it suitable for beginners?
      responses:
        - target: Ano, je to lehké.
          meaning: Yes, it’s easy.
        - target: Ne, jen pro pokročilé.
          meaning: No, it’s only for people with experience.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: Můžu si objednat lekci v angličtině?
      english: Can I book a lesson in English?
      responses:
        - target: Ano, instruktor mluví anglicky.
          meaning: Yes, the instructor speaks English.
        - target: Bohužel jen česky nebo německy.
          meaning: Only in Czech or German, I’m afraid.
    ask-easy-route:
      intent: ask_easy_route
      target: Které trasy jsou lehké?
      english: Which routes are easy?
      responses:
        - target: Ukážu vám je na mapě.
          meaning: I’ll show you them on the map.
        - target: Tady jsou všechny dost těžké.
          meaning: They’re all quite hard here.
    ask-bigger-boots:
      intent: ask_bigger_boots
      target: Tyhle boty mě tlačí.
      english: These boots are too tight.
      responses:
        - target: Zkuste o číslo větší.
          meaning: Try the next size up.
        - target: Větší bohužel nemáme.
          meaning: I’m afraid we have none bigger.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: Píchl jsem kolo. Nemáte pumpičku?
      feminineForm: Píchla jsem kolo. Nemáte pumpičku?
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Mám, tady je.
          meaning: Yes, here it is.
        - target: Nemám, ale kousek odsud je servis.
          meaning: No, but there’s a repair shop close by.
