<p>
  Ask an illustrator for a beautiful, professional picture and you will get ten questions back. A tool usually
  fills the gaps with the most common answers. A good prompt resembles good art direction: visual decisions
  that you have made, in words whose result can be seen.
</p>
<h2>Five decisions</h2>
<ul>
  <li><strong>Subject:</strong> what do we see, where, and what is happening?</li>
  <li>
    <strong>Composition:</strong> what is the format, where is the main element, and where will text go?
  </li>
  <li><strong>Medium:</strong> is it a photograph, cut paper or a screen print?</li>
  <li>
    <strong>Colour and light:</strong> how many colours, which one leads, and where does light come from?
  </li>
  <li><strong>Use:</strong> is it a book cover or a background for a small screen?</li>
</ul>
<img
  src="sea-poster-portrait.jpg"
  alt="A portrait poster with flat waves, a red sun and the Arabic word for sea on an ivory sky"
  width="900"
  height="1200"
/>
<p>
  Practise by describing existing work. For a background like this, you might write: “Flat illustration for a
  portrait poster. Repeating rows of navy and turquoise waves fill the lower half. Plain ivory sky with a
  small red sun at upper left. Upper right empty, for a title to be added later.” Every phrase can be checked
  by looking, unlike “stunning” or “creative”.
</p>
<p>
  The prompt also positions the empty space. Plan where an Arabic title will go from the start, instead of
  flipping or cropping afterwards.
</p>
<h2>Name the location and the material</h2>
<p>
  “Oriental” invites stereotypes. Write what you know: a house in old Jeddah, with wooden roshan windows and a
  whitewashed wall, in morning light. If the tool misses a local term, describe the form or attach your own
  photograph. Try both Arabic and English, since tools differ in how well they follow each. Instead of naming
  a living artist, analyse the line, colour and composition you admire, and build a direction of your own.
</p>
<h2>Change one thing</h2>
<p>
  Rewrite everything after each attempt and you will never know what helped. Settle composition, then medium,
  then colour. Generate several images at each step, because results vary even with the same prompt. When you
  are close, edit only the faulty area or finish by hand. Log the prompt, settings, result and your verdict.
</p>
<h2>From one picture to a series</h2>
<p>
  Write a fixed paragraph for medium, colour and light, and vary only the subject. Compare the results side by
  side for line weight, detail and viewpoint. Drop the odd one out even if it is the prettiest, and match
  colours in an editor, since a colour value in a prompt guarantees nothing.
</p>
<p>Try each picture in the layout, where its detail may fight the title.</p>
<blockquote><p>If you cannot sketch roughly what you want, you have not decided yet.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Sketch a book cover about somewhere you know, marking the position of the title.</li>
  <li>Write a prompt covering the five decisions, and generate the image without text.</li>
  <li>Improve it in three rounds, changing one decision each time.</li>
  <li>Add the title yourself, and post the cover with the sketch and all four prompts.</li>
</ol>
