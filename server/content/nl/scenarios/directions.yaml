note: >-
  Open with “Pardon, mag ik iets vragen?” and step off the cycle lane first. Listen for “links” (left), “rechts” (right) and “rechtdoor”
  (straight on), as the last two sound alike. The house number follows the street name.
sections:
  Asking the way:
    looking-for-something:
      speakerRole: staff
      target: Zoekt u iets?
      english: Are you looking for something?
      responses:
        - target: Ja, {place}.
          meaning: Yes, {place}.
          slots: {place: place}
        - target: Nee, het lukt wel, dank u.
          meaning: No, I’m fine, thank you.
    ask-nearest-place:
      intent: ask_nearest_place
      target: Waar is {place}?
      english: Where is {place}?
      slots: {place: nearest_place}
      responses:
        - target: Rechtdoor en dan de tweede straat links.
          meaning: Straight on, then the second street on the left.
        - target: Sorry, ik ben hier niet bekend.
          meaning: Sorry, I don’t know the area.
    ask-way-to-place:
      intent: ask_way_to_place
      target: Hoe kom ik bij {place}?
      english: How do I get to {place}?
      slots: {place: place}
      responses:
        - target: De brug over en dan rechts.
          meaning: Over the bridge, then right.
        - target: U kunt beter de bus nemen.
          meaning: You’re better off taking the bus.
    ask-way-to-address:
      intent: ask_way_to_address
      target: Ik zoek {address}.
      english: I’m looking for {address}.
      slots: {address: address}
      responses:
        - target: Dat is aan de overkant.
          meaning: It’s just across the way.
        - target: Dat zegt me niets, sorry.
          meaning: That doesn’t ring a bell, sorry.
    state-lost:
      intent: state_lost
      target: Ik ben verdwaald.
      english: I’m lost.
      responses:
        - target: Waar moet u naartoe?
          meaning: Where do you need to go?
          answers:
            - target: Naar {place}.
              english: To {place}.
              slots: {place: place}
            - target: Naar {address}.
              english: To {address}.
              slots: {address: address}
        - target: Laat uw kaart eens zien.
          meaning: Let me see your map.
    ask-show-on-map:
      intent: ask_show_on_map
      target: Kunt u het op de kaart aanwijzen?
      english: Can you show me on the map?
      responses:
        - target: We zijn hier, en u moet daarheen.
          meaning: We’re here, and you need to go there.
        - target: Het valt net buiten de kaart.
          meaning: It’s just off the map.
    ask-street-name:
      intent: ask_street_name
      target: Welke straat is dit?
      english: What street is this?
      responses:
        - target: Het staat op het bordje op de hoek.
          meaning: It’s on the sign on the corner.
        - target: Sorry, dat weet ik niet.
          meaning: Sorry, I don’t know.
    ask-entrance:
      intent: ask_entrance
      target: Waar is de ingang?
      english: Where’s the entrance?
      responses:
        - target: Om de hoek.
          meaning: Round the corner.
        - target: Aan de andere kant van het gebouw.
          meaning: On the other side of the building.
    ask-exit:
      intent: ask_exit
      target: Waar is de uitgang?
      english: Where’s the exit?
      responses:
        - target: Aan het eind van de gang.
          meaning: At the end of the corridor.
        - target: Volg de groene bordjes.
          meaning: Follow the green signs.
    ask-where-embassy:
      intent: ask_where_embassy
      target: Waar is de ambassade of het consulaat van mijn land?
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Uit welk land komt u?
          meaning: Which country are you from?
          answers:
            - target: Uit {country}.
              english: From {country}.
              slots: {country: country}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - countryCodes: [NL]
          target: De meeste ambassades zijn in Den Haag.
          meaning: Most embassies are in The Hague.
        - countryCodes: [BE]
          target: De ambassades zijn in Brussel.
          meaning: The embassies are in Brussels.
  How far:
    walking-or-cycling:
      speakerRole: staff
      target: Bent u te voet of met de fiets?
      english: Are you on foot or on a bike?
      responses:
        - target: Te voet.
          meaning: On foot.
        - target: Met de fiets.
          meaning: By bike.
        - target: Met de auto.
          meaning: By car.
    ask-is-far:
      intent: ask_is_far
      target: Is het ver?
      english: Is it far?
      responses:
        - target: Nee, het is vlakbij.
          meaning: No, it’s close by.
        - target: Ja, een paar kilometer.
          meaning: Yes, a few kilometres.
    ask-walkable:
      intent: ask_walkable
      target: Kan ik erheen lopen?
      english: Can I walk there?
      responses:
        - target: Ja, makkelijk.
          meaning: Yes, easily.
        - target: Nee, dat is te ver.
          meaning: No, it’s too far.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: Hoeveel minuten is het lopen?
      english: How many minutes’ walk is it?
      responses:
        - target: Een minuut of tien.
          meaning: About ten minutes.
        - target: Zeker een half uur.
          meaning: At least half an hour.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: Kan ik er komen zonder trappen?
      english: Is there a way without steps?
      responses:
        - target: Ja, via de volgende brug.
          meaning: Yes, over the next bridge.
        - target: Ja, maar het is wel een omweg.
          meaning: Yes, but it’s a longer way round.
    ask-guide-there:
      intent: ask_guide_there
      target: Kunt u me erheen begeleiden?
      english: Could you guide me there?
      responses:
        - target: Ja, ik loop met u mee.
          meaning: Yes, I’ll walk with you.
        - target: Sorry, ik moet de andere kant op.
          meaning: Sorry, I’m going the other way.
  Checking:
    confirm-direction:
      intent: confirm_direction
      target: Ga ik zo de goede kant op?
      english: Am I going the right way?
      responses:
        - target: Ja, u bent er bijna.
          meaning: Yes, you’re nearly there.
        - target: Nee, u moet terug.
          meaning: No, you need to go back.
    confirm-left:
      intent: confirm_left
      target: Moet ik linksaf?
      english: Do I turn left?
      responses:
        - target: Ja, bij het stoplicht.
          meaning: Yes, at the traffic lights.
        - target: Nee, rechtsaf.
          meaning: No, turn right.
    confirm-right:
      intent: confirm_right
      target: Moet ik rechtsaf?
      english: Do I turn right?
      responses:
        - target: Ja, na de kerk.
          meaning: Yes, after the church.
        - target: Nee, linksaf.
          meaning: No, turn left.
    confirm-straight:
      intent: confirm_straight
      target: Rechtdoor?
      english: Straight on?
      responses:
        - target: Ja, tot aan de rotonde.
          meaning: Yes, as far as the roundabout.
        - target: Nee, hier moet u afslaan.
          meaning: No, you turn off here.
    ask-point-way:
      intent: ask_point_way
      target: Kunt u wijzen welke kant ik op moet?
      english: Could you point the way?
      responses:
        - target: Die kant op.
          meaning: That way.
        - target: Richting die toren.
          meaning: Towards that tower.
    cross-bridge:
      target: Moet ik de brug over?
      english: Do I cross the bridge?
      responses:
        - target: Ja, en dan langs het water.
          meaning: Yes, and then along the water.
        - target: Nee, blijf aan deze kant.
          meaning: No, stay on this side.
    will-you-find-it:
      speakerRole: staff
      target: Denkt u dat u het kunt vinden?
      english: Do you think you can find it?
      responses:
        - target: Ja, hartelijk dank.
          meaning: Yes, many thanks.
        - target: Wilt u het nog één keer zeggen?
          meaning: Would you say it once more?
