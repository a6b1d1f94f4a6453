note: >-
  Most churches are Catholic, and many are open only around services, with a view through a grille at other times. Men uncover their heads
  in church and cover them in synagogues and Jewish cemeteries, which close to visitors on Saturdays and Jewish holidays. Speak softly and
  do not walk round during a service.
sections:
  Going in:
    service-in-progress:
      speakerRole: staff
      target: Teď je bohoslužba, prohlídka není možná.
      english: There’s a service on. Sightseeing isn’t possible.
      responses:
        - target: Kdy skončí?
          meaning: When does it finish?
        - target: Jdu na bohoslužbu.
          meaning: I’ve come for the service.
    remove-hat:
      speakerRole: staff
      target: Sundejte si prosím čepici.
      english: Please take off your hat.
      responses:
        - target: Jistě, promiňte.
          meaning: Of course, sorry.
        - target: Hlavu si zakrývám z náboženských důvodů.
          meaning: I cover my head for religious reasons.
    men-wear-skullcap:
      speakerRole: staff
      target: Muže prosíme, aby si vzali jarmulku.
      english: We ask men to put on a skullcap.
      responses:
        - target: Děkuji.
          meaning: Thank you.
        - target: Stačí čepice?
          meaning: Will a hat do?
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: Smějí návštěvníci dovnitř?
      english: May visitors go in?
      responses:
        - target: Ano, jen potichu.
          meaning: Yes, just quietly.
        - target: Jen k mříži.
          meaning: Only as far as the grille.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: Kdy je otevřeno pro návštěvníky?
      english: When is it open to visitors?
      responses:
        - target: Od deseti do pěti.
          meaning: From ten to five.
        - target: Jen půl hodiny před bohoslužbou.
          meaning: Only for half an hour before the service.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: Platí se vstupné?
      english: Is there an entrance fee?
      responses:
        - target: Vstupné je dobrovolné.
          meaning: Entry is by donation.
        - target: Ano, sto korun.
          meaning: Yes, a hundred crowns.
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: Můžu dovnitř v tomhle oblečení?
      english: May I go in dressed like this?
      responses:
        - target: Ano, to je v pořádku.
          meaning: Yes, that’s fine.
        - target: Zakryjte si prosím ramena.
          meaning: Please cover your shoulders.
    ask-cover-head:
      intent: ask_cover_head
      target: Mám si zakrýt hlavu?
      english: Should I cover my head?
      responses:
        - target: Muži ano, ženy nemusí.
          meaning: Men should. Women needn’t.
        - target: Ženy ano, šátkem.
          meaning: Women should, with a scarf.
        - target: Ne, není třeba.
          meaning: No, there’s no need.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: Můžu si půjčit něco na zahalení?
      english: Can I borrow something to cover up?
      responses:
        - target: Šátky jsou u vchodu.
          meaning: There are scarves by the entrance.
        - target: Bohužel nic nemáme.
          meaning: I’m afraid we have nothing.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: Mám se zout?
      english: Should I take off my shoes?
      responses:
        - target: Ne, tady se nezouvá.
          meaning: No, you keep them on here.
        - target: Ano, boty nechte u dveří.
          meaning: Yes, leave your shoes by the door.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: Je tu vchod pro vozíčkáře?
      english: Is there a way in for wheelchairs?
      responses:
        - target: Ano, otevřu vám boční dveře.
          meaning: Yes, I’ll open the side door for you.
        - target: Všude jsou bohužel schody.
          meaning: I’m afraid there are steps everywhere.
  Services:
    ask-service-time:
      intent: ask_service_time
      target: V kolik je příští bohoslužba?
      english: What time is the next service?
      responses:
        - target: Dnes v šest večer.
          meaning: At six this evening.
        - target: Rozpis visí u dveří.
          meaning: The times are posted by the door.
    ask-attend-service:
      intent: ask_attend_service
      target: Můžu se bohoslužby zúčastnit?
      english: May I attend the service?
      responses:
        - target: Samozřejmě, každý je vítán.
          meaning: Of course, everyone is welcome.
        - target: Jen po předchozí domluvě.
          meaning: Only by prior arrangement.
    ask-english-service:
      intent: ask_english_service
      target: Bývá tu bohoslužba v angličtině?
      english: Is there a service in English?
      responses:
        - target: Ano, jednou týdně.
          meaning: Yes, once a week.
        - target: Tady ne.
          meaning: Not here.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: Kde se můžu pomodlit?
      english: Where can I pray?
      responses:
        - target: Vpředu vlevo, tam je klid.
          meaning: At the front on the left. It’s quiet there.
        - target: Kdekoli v lavicích.
          meaning: Anywhere in the pews.
    ask-light-candle:
      intent: ask_light_candle
      target: Můžu zapálit svíčku?
      english: May I light a candle?
      responses:
        - target: Ano, ve stojanu vzadu.
          meaning: Yes, on the stand at the back.
        - target: Otevřený oheň tu není dovolený.
          meaning: Naked flames aren’t allowed here.
    ask-donation:
      intent: ask_donation
      target: Kam můžu dát příspěvek?
      english: Where can I leave a donation?
      responses:
        - target: Do kasičky u východu.
          meaning: In the box by the exit.
        - target: Můžete i kartou, děkujeme.
          meaning: You can use a card too, thank you.
  Looking round:
    ask-photos-inside:
      intent: ask_photos_inside
      target: Smí se uvnitř fotit?
      english: Are photos allowed inside?
      responses:
        - target: Ano, ale ne při bohoslužbě.
          meaning: Yes, but not during a service.
        - target: Ne, prosím nefoťte.
          meaning: No, please don’t take photos.
    ask-area-open:
      intent: ask_area_open
      target: Můžu jít i do téhle části?
      english: May I go into this part?
      responses:
        - target: Ano, prosím.
          meaning: Yes, go ahead.
        - target: Ne, tam veřejnost nesmí.
          meaning: No, that’s closed to the public.
    climb-church-tower:
      target: Dá se vystoupat na věž?
      english: Can I climb the tower?
      responses:
        - target: Ano, vchod je zvenku.
          meaning: Yes, the entrance is outside.
        - target: Věž není přístupná.
          meaning: The tower isn’t open to visitors.
    organ-concerts:
      target: Pořádáte tu varhanní koncerty?
      english: Do you hold organ concerts here?
      responses:
        - target: Ano, program je na nástěnce.
          meaning: Yes, the programme is on the noticeboard.
        - target: Jen v létě a v adventu.
          meaning: Only in summer and Advent.
    ask-building-age:
      intent: ask_building_age
      target: Jak stará je tahle stavba?
      english: How old is this building?
      responses:
        - target: Několik set let.
          meaning: Several hundred years.
        - target: Přesný rok najdete v letáku.
          meaning: You’ll find the exact year in the leaflet.
